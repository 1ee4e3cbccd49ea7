export { TableScreen as default } from '@/features/grid/TableScreen'
