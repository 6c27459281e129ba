export { ContactSheet as default } from '@/features/service/contact-sheet';
