import { privateFolder } from '@/redux/device/files';

/** @returns {Promise<string | undefined>} The folder for the database, or undefined for expo-sqlite's own. */
export const claimDatabaseFolder = () => privateFolder('database');
