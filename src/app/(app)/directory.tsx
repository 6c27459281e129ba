export { DirectoryScreen as default } from '@/features/suppliers/directory-screen';
