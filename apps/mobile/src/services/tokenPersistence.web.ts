import { browserLocalPersistence, type Persistence } from 'firebase/auth';

export const tokenPersistence: Persistence = browserLocalPersistence;
