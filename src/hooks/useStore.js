import { useDispatch, useSelector } from 'react-redux';

export const useAppDispatch = /** @type {() => import('@/redux/store').Dispatch} */ (useDispatch);

export const useAppSelector = /** @type {import('react-redux').UseSelector<import('@/redux/store').State>} */ (
  useSelector
);
