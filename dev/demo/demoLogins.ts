export const DEMO_LOGINS = {
  seekerEmail: 'seeker@example.org',
  recruiterEmail: 'recruiter@example.org',
};
