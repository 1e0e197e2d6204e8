export const DEMO_EMAIL = 'demo@curbnote.example';
export const DEMO_PASSWORD = 'open-house-demo';
