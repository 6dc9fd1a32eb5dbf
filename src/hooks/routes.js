import { router } from 'expo-router';

import { wordsFor } from '@/redux/model/display/kindWords';
import { openEditorAhead } from '@/redux/shots/editor/openEditor';
import { readShotAhead } from '@/redux/shots/shotsApi';
import { getAppStore } from '@/redux/start/appStore';
import { goOnceRead } from './goOnceRead';

/** @import { LibraryKind } from '@/redux/model/records/records' */
/** @import { EditorTarget } from '@/redux/shots/editor/openEditor' */

/** A screen that was opened by its address may have nothing to go back to, and goes to Log. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/** @param {{ id: string }} shot */
export const openShot = ({ id }) =>
  goOnceRead(getAppStore().dispatch(readShotAhead(id)), () => router.push(`/shot/${id}`));

/** @param {{ id: string }} bean */
export const openBean = ({ id }) => router.push(`/bean/${id}`);

/** The bean page, on the part that has the bag's portions. @param {{ id: string }} bean */
export const openBagDetails = ({ id }) => router.push(`/bean/${id}?part=details`);

/** @param {{ id: string }} bean Any bag of the coffee. */
export const openCoffee = ({ id }) => router.push(`/coffee/${id}`);

/** @param {{ id: string }} bean */
export const openFreezing = ({ id }) => router.navigate({ pathname: '/freeze', params: { bean: id } });

/** @param {{ id: string }} portion */
export const openPortionEditor = ({ id }) => router.navigate({ pathname: '/portion', params: { id } });

/**
 * `navigate`, unlike `push`, opens one editor on a double tap.
 * @param {EditorTarget} params
 */
export const openShotEditor = (params) =>
  goOnceRead(getAppStore().dispatch(openEditorAhead(params)), () =>
    router.navigate({ pathname: '/shot-editor', params }),
  );

/**
 * @param {import('@/redux/model/records/records').LibraryKind} kind
 * @param {{ id?: string, after?: string, forLog?: 'yes' }} [params] `id` is the item to edit, and `after` the bag that
 *   a new bag follows. With `forLog`, Log switches to the new bean.
 */
export const openItemEditor = (kind, params) => router.navigate({ pathname: `/item/${kind}`, params });

/** @type {(...editor: Parameters<typeof openItemEditor>) => { label: string, onPress: () => void }} */
export const addItemAction = (kind, params) => ({
  label: wordsFor(kind).add,
  onPress: () => openItemEditor(kind, params),
});

export const openRecovery = () => router.push('/recovery');

/** @param {{ kind: LibraryKind, id: string }} item */
export const openItem = ({ kind, id }) =>
  kind === 'beans' ? openBean({ id }) : router.push(`/equipment/${kind}/${id}`);

/**
 * Export, set to a format and to History's filter.
 * @param {'csv' | 'report'} format
 */
export const openExport = (format) => router.navigate({ pathname: '/export', params: { format } });

/**
 * @param {{ id: string } | { kind: LibraryKind, itemId: string, again?: string }} params The event to edit, or the
 *   equipment to add an event to. `again` is an earlier event whose name the new one takes.
 */
export const openEventEditor = (params) => router.navigate({ pathname: '/event', params });

/** @param {{ bean: string, shot?: string }} params The recipe starts from the figures of `shot`. */
export const openRecipeEditor = (params) => router.navigate({ pathname: '/recipe', params });
