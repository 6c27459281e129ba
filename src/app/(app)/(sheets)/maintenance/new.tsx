export { MaintenanceSheet as default } from '@/features/service/maintenance-sheet';
