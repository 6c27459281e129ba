export { ReadingSheet as default } from '@/features/readings/reading-sheet';
