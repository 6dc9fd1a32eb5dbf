import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { takeUpdate } from '../../redux/installation/installationSlice';

export function UpdateNotice() {
  const dispatch = useAppDispatch();
  if (!useAppSelector((state) => state.installation.updateIsReady)) return null;
  return (
    <Notice
      text="A new version is ready."
      action={<Button kind="plain" label="Update" onPress={() => dispatch(takeUpdate())} />}
    />
  );
}
