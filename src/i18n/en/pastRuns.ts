export const pastRuns = {
  title: 'Past runs',
  streak: 'complete in a row',
  totalValue: '{{completeCount, number}} of {{runCount, number}}',
  total_one: 'run complete',
  total_other: 'runs complete',
  chartLabel_one: 'Chart of the last run: {{completeCount}} complete, {{missedCount}} missed',
  chartLabel_other:
    'Chart of the last {{count}} runs: {{completeCount}} complete, {{missedCount}} missed',
  missed: 'Missed',
  until: 'Until {{date}}',
  earlierSchedule: 'Before the schedule changed',
  paused: 'Auto reset is off, so no new runs are recorded.',
  setUp: 'Set up auto reset',
  changeSchedule: 'Change auto reset',
  empty: {
    title: 'No past runs yet',
    unscheduled: 'Turn on auto reset to see how much you finish each day, week or month.',
    scheduled: 'Your first run shows up here after the next reset:\n{{nextReset}}.',
  },
} as const
