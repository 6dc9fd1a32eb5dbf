// One download for both screens, or what they share would join the start-up bundle.
export { QuarantineItemScreen } from './QuarantineItemScreen';
export { RecoveryScreen } from './RecoveryScreen';
