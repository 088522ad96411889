import { WAITING_TIMEOUT_MINUTES } from './boarding';
import type { AlertFailure, AlightAlert, WrongTrain } from '../validation/alertSchema';

export const UNSUPPORTED_TEXT = 'Alighting alerts are available on selected limited expresses.';

/** Shown both as a notification and on the alert's screen. */
export interface NoticeText {
  title: string;
  body: string;
}

export function describeFailure(failure: AlertFailure, destinationName: string): NoticeText {
  const noAlert = `You won't be alerted for ${destinationName}.`;
  const notices: Record<AlertFailure, NoticeText> = {
    timeout: {
      title: "We couldn't find your train",
      body: `No supported train was nearby for ${WAITING_TIMEOUT_MINUTES} minutes. ${noAlert}`,
    },
    bluetoothOff: { title: 'Bluetooth was turned off', body: `Your alert has stopped. ${noAlert}` },
    scanBlocked: {
      title: "We can't look for your train",
      body: `A permission or setting that Bluetooth needs was turned off. ${noAlert}`,
    },
    trainCancelled: {
      title: 'Your train is cancelled',
      body: `Listen for announcements, and take another train to ${destinationName}.`,
    },
    endsEarly: {
      title: 'Your train now ends early',
      body: `It won't reach ${destinationName}. Listen for announcements about where to change.`,
    },
    stopSkipped: {
      title: `Your train won't stop at ${destinationName}`,
      body: 'Its stops have changed. Get off earlier and change trains.',
    },
  };
  return notices[failure];
}

export function describeWrongTrain({ reason }: WrongTrain, destinationName: string): NoticeText {
  const titles: Record<WrongTrain['reason'], string> = {
    headingAway: `This train is heading away from ${destinationName}`,
    notStopping: `This train doesn't go to ${destinationName}`,
    cancelled: 'This train is cancelled',
  };
  return { title: titles[reason], body: 'Change trains. Your alert is waiting for the right one.' };
}

export function describeWarning(
  warning: NonNullable<AlightAlert['warning']>,
  destinationName: string,
): NoticeText {
  const notices: Record<typeof warning, NoticeText> = {
    finalLeg: {
      title: `Approaching ${destinationName}`,
      body: "It's the next stop. Get ready to get off.",
    },
    atDestination: { title: `Now at ${destinationName}`, body: 'This is your stop. Get off here.' },
    pastDestination: {
      title: `The train has left ${destinationName}`,
      body: "If you're still on board, get off at the next stop.",
    },
  };
  return notices[warning];
}

export function describeSuspension(destinationName: string): NoticeText {
  return {
    title: "Open Ekimae once you're on board",
    body: `Your alert for ${destinationName} needs 20 seconds to find your train.`,
  };
}

/** Opening the app schedules the estimate again for a late train, so the text asks for a tap. */
export function describeEstimate(destinationName: string): NoticeText {
  return {
    title: `${destinationName} should be the next stop`,
    body: 'This is an estimate. Get ready to get off, and tap to check if your train is late.',
  };
}

export function describeReminder(destinationName: string): NoticeText {
  return {
    title: `Almost at ${destinationName}`,
    body: 'You should arrive within about 2 minutes. Gather your things.',
  };
}
