import type { LegalTexts } from './schemas.js';

export const ENGLISH_TEXTS: LegalTexts = {
  contactPrompt: 'Questions? Write to',
  pages: {
    // The rules are numbered in the order of `DECISION_RULES`.
    rules: {
      title: 'Community rules',
      introduction:
        'Footlight works when stars and fans feel safe. These rules cover everything you post, send, sell or say on a call.',
      sections: {
        '1. Be kind':
          'Disagree all you like, but don’t insult, shame or gang up on anyone. No slurs, and no attacks on people for their race, religion, gender, sexuality, disability or origin.',
        '2. No nudity or sexual content':
          'That includes paid posts and calls. Don’t ask anyone for sexual pictures or favors, and don’t make sexual comments about them.',
        '3. No violence, threats or self-harm':
          'Don’t threaten anyone, wish them harm, share graphic violence or urge someone to hurt themselves. If you are the one struggling, saying so is never against the rules.',
        '4. Keep children safe':
          'We allow nothing that sexualizes or endangers anyone under 18. Don’t ask a young person for secrets, photos or a private meeting.',
        '5. Respect privacy':
          'Don’t share anyone’s address, phone number or email, your own included. Don’t move fans or stars to other apps, and don’t record calls.',
        '6. No scams or spam':
          'No fake prizes, requests for money or sign-in codes, disguised links or repeated messages. Pay only through Footlight.',
        '7. Be yourself': 'Don’t pretend to be a star, their team, our staff or another fan.',
        '8. Follow the law and our terms':
          'Post only what you have the right to share. Don’t upload content that we have removed, and don’t file false reports.',
        'When a rule is broken':
          'We tell you what we removed, under which rule, and whether automation took part. Repeated violations lead from a warning to a mute, a suspension and a ban, and serious ones can skip steps. A violation expires after 90 days. You can appeal each decision once, from Account standing.',
      },
    },
    terms: {
      title: 'Terms of use',
      introduction:
        'These terms are the agreement between you and Footlight. By creating an account you accept them and the community rules.',
      sections: {
        'Who can join':
          'You must be at least 13. You must be 18 to become a star, book a call or meetup, bid, send a souvenir or enter an audition. Your account is yours alone: never share a sign-in code.',
        'Your content':
          'You keep the rights to what you post. You allow us to store, check, resize and show it so that Footlight works. Uploads are reviewed before others see them. We have no tolerance for abusive content or abusive users.',
        Purchases:
          'You see the price and the refund terms before you pay. Digital items are sold through your app store, and goods and in-person meetups by card. Paid posts, classes and greetings are for your personal use, not for resale.',
        'Cancellations and refunds':
          'Cancel a call, class or meetup at least 24 hours ahead for a refund. You are also refunded when a star or our staff cancel, a star misses your call, or a greeting is declined or late. Card and Google Play payments are returned. An App Store purchase is refunded as a credit of the same price that never expires. Your legal rights as a consumer still apply.',
        'Auctions and quizzes':
          'A bid is a promise to buy. The winner has 24 hours to pay, and then the item goes to the next bidder. Quizzes are free, and their points can’t be bought, spent or paid out.',
        'For stars':
          'You must be who you say you are and deliver what you sell. Your earnings are the price less payment fees and our commission, and a refund reverses them.',
        'Ending your account':
          'You can delete your data at any time from Profile. We may limit, suspend or close an account that breaks these terms. We will say why, and you can appeal.',
        'Our responsibility':
          'We work to keep Footlight available and safe, but can’t promise that it will never be interrupted. Stars and fans are responsible for what they say and sell. Nothing here limits a liability that the law does not let us limit.',
      },
    },
    privacy: {
      title: 'Privacy policy',
      introduction: 'We collect what Footlight needs to work, and we don’t sell it.',
      sections: {
        'What we collect':
          'Your email address or phone number, display name, birth date, language and signed-in devices. What you post, send, follow, buy and report. Delivery addresses that you type in. Proof of identity, if you apply as a star. We never ask for your location, and card numbers never reach us.',
        'Why we use it':
          'To sign you in, deliver what you buy, pay stars, apply age limits, keep people safe and meet our legal duties.',
        'Who sees it':
          'Other people see your display name, your picture and what you post. Stars never see your contact details or address, and fans never see a star’s. Our staff see what they need to review content and ship orders, and their actions are logged. Payment, mail and delivery providers get only what their job needs.',
        'Automated checks':
          'Our own servers check text and uploads for abuse, nudity, scams and private information. Some text is refused automatically. An upload is rejected automatically only if it matches removed content or is almost certainly explicit, and you can ask a person to look again.',
        Calls:
          'Calls pass through our server, so neither side learns the other’s IP address. They are not recorded. We keep a still picture when you take a call photo or when someone reports the call.',
        'Ads and crash reports':
          'Ads come from our own server, with no advertising trackers. Crash reports hold technical details and never the text of your messages.',
        'Deleting your data':
          'Choose Delete my data in Profile. Your account closes at once, and your personal data is erased after 30 days. We keep order records without your name, evidence that the law requires us to hold, fingerprints of removed images and, after a ban, a one-way code of your email address or number.',
        'Your rights':
          'Write to us to get a copy of your data, correct it or object to how we use it. You can also complain to your data protection authority.',
      },
    },
    'child-safety': {
      title: 'Child safety standards',
      introduction:
        'Footlight prohibits child sexual abuse and exploitation in every form, including grooming, sextortion, trafficking and sexualized content of minors.',
      sections: {
        'Safer by design':
          'Nobody under 13 can join. Fans can’t message each other privately. Calls, meetups and auditions are for adults only. Messages are checked for grooming and for attempts to move to another app, and uploads are reviewed before they appear.',
        'How to report':
          'Choose Report on any post, message, profile or call and pick the child safety reason, or write to the address below. Don’t copy or forward the material. If a child is in danger now, call your local emergency number first.',
        'What we do':
          'A child safety report is urgent, and we aim to review it within an hour. We hide the content, preserve the evidence even if the account is deleted, and ban those responsible.',
        'Working with authorities':
          'We report confirmed child sexual abuse material to the competent authority, such as the National Center for Missing & Exploited Children, and comply with child safety laws where we operate.',
      },
    },
    contact: {
      title: 'Contact us',
      introduction: 'Write to us about your account, an order, your data or a safety concern.',
      sections: {
        'Something harmful':
          'Report it in the app: that is the fastest way to reach our reviewers, and the other person isn’t told who reported it.',
        'An order':
          'Tell us what you bought and when. Never send a card number or a sign-in code. We will never ask for them.',
        'A decision you disagree with': 'Open Account standing in Profile and choose Appeal.',
        'An emergency':
          'We are not an emergency service. If someone is in danger, call your local emergency number.',
      },
    },
  },
};
