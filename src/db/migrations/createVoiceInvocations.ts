/** The ids of the voice requests whose rows are stored, which makes a repeated delivery a no-op. */
export const CREATE_VOICE_INVOCATIONS = `
  CREATE TABLE voiceInvocations (id TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID;
`
