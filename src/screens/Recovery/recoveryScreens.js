// Both screens load as one chunk. Otherwise Metro would move the code that they share into the start-up bundle.
export { QuarantineItemScreen } from './QuarantineItemScreen';
export { RecoveryScreen } from './RecoveryScreen';
