import { closeTestClients } from './clients.js';

// An open Firebase app keeps Jest from exiting.
afterAll(closeTestClients);
