import { Share } from 'react-native';

/**
 * @param {string} message
 * @returns {Promise<'offered' | 'copied'>}
 */
export async function shareText(message) {
  await Share.share({ message });
  return 'offered';
}
