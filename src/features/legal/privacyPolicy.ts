import { msg } from '@lingui/core/macro';

import type { LegalDocument } from './legalDocument';

export const privacyPolicy: LegalDocument = {
  title: msg`Privacy policy`,
  summary: msg`Dormer uses what you tell it to find you homes and to work with the one agent you choose. It doesn’t sell your data, show ads or track you across other apps.`,
  sections: [
    {
      title: msg`What we store`,
      points: [
        msg`Your name and mobile number, your time zone, and your email if you add one. A password is stored only in a form that can’t be read back.`,
        msg`For buyers: your preference sets, the homes you open, save, dismiss or report, and your showings, offers and approval letter.`,
        msg`For agents: your license, brokerage and service ZIP codes, and your CRM’s address and secret. The secret is encrypted.`,
        msg`Your messages and your notifications.`,
        msg`Your internet address, briefly, to limit repeated sign-in attempts.`,
      ],
    },
    {
      title: msg`Your location, camera and photos`,
      points: [
        msg`Location is optional, and read only when you ask to search near you. Your phone turns it into a ZIP code, and only that leaves the phone. You can type a city or ZIP code instead. Maps and place search run on your phone.`,
        msg`The camera and your photos are used only for the approval letter you choose to add. We remove the photo’s hidden details, such as where it was taken.`,
      ],
    },
    {
      title: msg`How matches are made`,
      points: [
        msg`A score comes from your must-haves, your lifestyle notes and what you’ve done with other homes in Dormer.`,
        msg`Your notes are read by Dormer’s own model, on our servers or your phone. They aren’t sent to an outside AI service.`,
        msg`Scores use only facts about a home and its physical surroundings, never who lives nearby.`,
      ],
    },
    {
      title: msg`Who else sees it`,
      points: [
        msg`The agent you link sees your contact details, preference sets, matches, activity, saved homes, showings, offers and approval letter. No other agent does.`,
        msg`If your agent connects a CRM, it receives your contact details, preference changes, showing requests and offers. What it has received stays under your agent’s control.`,
        msg`When you unlink, that agent loses access to your data in Dormer.`,
        msg`Buyers see an agent’s name, brokerage and license, and a linked buyer also sees their contact details.`,
        msg`Dormer staff review agents’ licenses, and the listings and messages that people report. They see the contact details of a reported person, so that they can follow up.`,
        msg`The services that deliver our texts, emails and push notifications handle your number, address or device token, and what we send.`,
      ],
    },
    {
      title: msg`What stays on your phone`,
      points: [
        msg`Dormer keeps a copy of what you’ve viewed, and changes you make offline, so that it works without a connection. Signing out removes your account’s data from the phone.`,
      ],
    },
    {
      title: msg`Your choices`,
      points: [
        msg`Under Account you can correct your details, export your data as a file, or delete your account and its data.`,
        msg`You can turn each kind of push notification off, and withdraw any permission in your phone’s settings.`,
      ],
    },
  ],
};
