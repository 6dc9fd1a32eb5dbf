import { EmptyState } from '../../components/EmptyState';

export const StartStep = () => (
  <EmptyState
    icon="tray-arrow-down"
    title="Bring your shots"
    text="Choose a JSON backup from this app, a Beanconqueror zip, or a spreadsheet saved as CSV. You see what the file holds before anything changes."
  />
);
