export { EditTableScreen as default } from '@/features/tables/EditTableScreen'
