export const TEST_LOGINS = {
  pro: { email: 'ana@tallygrove.example', password: 'tallygrove-dev' },
  free: { email: 'ben@tallygrove.example', password: 'tallygrove-dev' },
};
