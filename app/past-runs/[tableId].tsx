export { PastRunsScreen as default } from '@/features/pastRuns/PastRunsScreen'
