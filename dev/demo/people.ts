export const DEMO_LOGINS = [{ company: 'harbor', user: 'admin', password: 'Harbor-admin-2027', role: 'admin' }];
