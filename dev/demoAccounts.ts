export const demoAccounts = { farmer: 'agricultor@example.com', advisor: 'asesor@example.com' };
