import accounts from './001-accounts.js';
import equipment from './002-equipment.js';
import access from './003-access.js';
import heat from './004-heat.js';

// Append only: a released migration never changes.
export const MIGRATIONS = [
    { name: '001-accounts', sql: accounts },
    { name: '002-equipment', sql: equipment },
    { name: '003-access', sql: access },
    { name: '004-heat', sql: heat },
];
