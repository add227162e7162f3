import { msg } from '@lingui/core/macro';

import type { LegalDocument } from './legalDocument';

export const termsOfUse: LegalDocument = {
  title: msg`Terms of use`,
  summary: msg`Dormer helps you find a home and work with your agent. It isn’t a broker, lender or lawyer, and nothing you do in it is a contract to buy.`,
  sections: [
    {
      title: msg`Your account`,
      points: [
        msg`You must be 18 or older, give your real name and use a mobile number that is yours.`,
        msg`Keep your password and codes to yourself. You’re responsible for what is done with your account.`,
        msg`Dormer is free to use. You can delete your account at any time.`,
      ],
    },
    {
      title: msg`Listings and matches`,
      points: [
        msg`Listings come from listing offices and can be wrong or out of date. Check what matters to you with your agent, and report what looks wrong.`,
        msg`Match scores, reasons and payment figures are automated estimates, not appraisals or advice.`,
        msg`Listing details and photos are for your own home search. Don’t copy, collect or republish them.`,
      ],
    },
    {
      title: msg`Showings, offers and letters`,
      points: [
        msg`A showing is a request until your agent confirms it. You may need a written buyer agreement before you tour.`,
        msg`An offer in Dormer tells your agent the terms you want. It doesn’t go to the seller, and it binds no one until you sign a purchase contract.`,
        msg`Upload only your own, unaltered approval letter. “Verified” means that your agent has reviewed it, not that a lender will fund the loan.`,
      ],
    },
    {
      title: msg`If you’re an agent`,
      points: [
        msg`You must hold an active license and keep its details current. We review them before you can take clients, and again when they change.`,
        msg`Use a client’s data only to represent that client, in Dormer and in any CRM you connect.`,
        msg`Dormer’s staff decide which agents are premium. Buyers always choose their agent, and can unlink at any time.`,
      ],
    },
    {
      title: msg`Fair housing and conduct`,
      points: [
        msg`Don’t use Dormer to discriminate by race, color, national origin, religion, sex, familial status, disability or anything else the law protects.`,
        msg`Don’t harass anyone, send spam, file false reports or try to reach other people’s data.`,
        msg`We may hide a listing or withdraw an agent’s approval when these terms are broken.`,
      ],
    },
    {
      title: msg`Texts and availability`,
      points: [
        msg`We text you one-time codes to verify your number and sign you in. Your carrier’s rates may apply.`,
        msg`Dormer is provided as is. Alerts can be late or missed, so confirm deadlines with your agent directly.`,
      ],
    },
  ],
};
