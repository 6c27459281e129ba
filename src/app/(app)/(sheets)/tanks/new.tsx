export { NewTankSheet as default } from '@/features/tanks/new-tank-sheet';
