import { router } from 'expo-router';

import { wordsFor } from '@/redux/model/display/kindWords';

/** A screen that was opened by its address may have nothing to go back to, and goes to Log. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/** @param {{ id: string }} shot */
export const openShot = ({ id }) => router.push(`/shot/${id}`);

/** @param {{ id: string }} bean */
export const openBean = ({ id }) => router.push(`/bean/${id}`);

/**
 * `navigate`, unlike `push`, opens one editor on a double tap.
 * @param {{ edit?: string, copy?: string, bean?: string }} params
 */
export const openShotEditor = (params) => router.navigate({ pathname: '/shot-editor', params });

/**
 * @param {import('@/redux/model/records/records').LibraryKind} kind
 * @param {{ id?: string, after?: string }} [params] The item to edit, or the bag that a new bag follows.
 */
export const openItemEditor = (kind, params) => router.navigate({ pathname: `/item/${kind}`, params });

/** @param {import('@/redux/model/records/records').LibraryKind} kind */
export const addItemAction = (kind) => ({
  label: wordsFor(kind).add,
  onPress: () => openItemEditor(kind),
});

export const openRecovery = () => router.push('/recovery');
