// What can keep a scale from being used.
import { t } from '@lingui/core/macro';

export const SCALE_PROBLEMS = {
  noBluetooth: () => t`This device has no Bluetooth that the app can use.`,
  noWebBluetooth: () => t`This browser cannot use Bluetooth. Chrome and Edge can, on Android, Windows and macOS.`,
  bluetoothOff: () => t`Bluetooth is switched off.`,
  noBluetoothAccess: () => t`The app has no access to Bluetooth. You can allow access in the system settings.`,
  noScaleFound: () => t`No scale was found. Switch it on, and close any other app that is connected to it.`,
  noScaleFoundWithoutLocation: () =>
    t`No scale was found. Switch it on, and close any other app that is connected to it. On this version of Android, location must be on too.`,
  scaleNotChosen: () => t`The scale is not connected.`,
  scaleUnreachable: () => t`The scale does not answer. It may be off, out of battery or connected to another app.`,
  /** @param {{ name: string }} values */
  notKnownScale: ({ name }) => t`“${name}” is not a scale that the app can read.`,
  scaleInOunces: () => t`The scale is set to ounces. Switch it to grams.`,
};
