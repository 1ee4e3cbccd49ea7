export const suggestions = {
  fill: 'Use “{{text}}”',
  uncheck: 'Uncheck “{{text}}”',
  prompt: 'Suggestions appear as you type',
  none: 'No suggestions',
} as const
