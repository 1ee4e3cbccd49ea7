export const pastRuns = {} as const
