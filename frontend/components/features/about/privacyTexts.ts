// docs/privacy.md lists the same facts for operators. Change both when stored or sent data changes.
import type { IconName } from '@/components/ui/Icon';
import type { ServerInfo } from '@/services/api/generated';

export interface TextSection {
  title: string;
  body: string;
  icon?: IconName;
}

function describeStepGeneration(serverInfo: ServerInfo | undefined): string {
  if (!serverInfo) {
    return 'The text you type to make steps may be sent to an AI. Connect to the internet to see whether this server uses one.';
  }
  return serverInfo.uses_language_model
    ? 'This server sends your description to an AI language model, and the card texts too when you ask for one more step. It sends nothing else about you or the learner.'
    : 'This server makes steps with its own built-in rules. It sends nothing to an AI language model.';
}

function getStepGenerationSection(serverInfo: ServerInfo | undefined): TextSection {
  return {
    title: 'Making steps',
    body: `${describeStepGeneration(serverInfo)} Always leave out names, phone numbers and addresses.`,
  };
}

export function describeContact({ contact_email }: ServerInfo): string {
  return contact_email === null
    ? 'This server has no contact address. Ask the person or organization that set up Pictostep for you.'
    : `Send questions about Pictostep or your data to ${contact_email}.`;
}

export function getPrivacySummary(serverInfo: ServerInfo | undefined): TextSection[] {
  return [
    {
      icon: 'file-tray-full',
      title: 'What is stored',
      body: 'Your name and email. Each learner’s nickname, settings, routines, photos and checked cards.',
    },
    { icon: 'sparkles', ...getStepGenerationSection(serverInfo) },
    {
      icon: 'people',
      title: 'Who can see it',
      body: 'The learner’s members, and whoever runs this server. A linked phone gets approved cards, never drafts.',
    },
    {
      icon: 'shield-checkmark',
      title: 'No ads or tracking',
      body: 'Pictostep has no ads or analytics, and never uses your location, contacts or microphone.',
    },
    {
      icon: 'trash',
      title: 'Deleting it',
      body: 'You can delete your account, or a learner you own, at any time. Their data goes too.',
    },
  ];
}

export function getPrivacyPolicy(serverInfo: ServerInfo | undefined): TextSection[] {
  return [
    {
      title: 'Who holds your data',
      body: 'The app talks to one Pictostep server. Whoever runs that server holds the data described here. Pictostep has no ads, analytics or tracking, and never uses your location, contacts or microphone.',
    },
    {
      title: 'Your account',
      body: 'The server stores your name, your email and when you signed up and signed in. Passwords and codes are stored in a scrambled form called a hash. Your email is used to sign you in and to send the codes for that, through the server’s mail service.',
    },
    {
      title: 'Learners and routines',
      body: 'Learners have no account. The server stores their nickname, picture, time zone, settings, members and a hash of the secret code. It also stores their routines with the descriptions you typed, the schedule, when each card was checked and which rewards were earned.',
    },
    {
      title: 'Pictures and photos',
      body: 'A photo is uploaded only when you choose it for a card or reward. Its location and other hidden details are removed before it is stored. The server reads a card’s text to suggest a picture, without an AI.',
    },
    getStepGenerationSection(serverInfo),
    {
      title: 'Who can see what',
      body: 'Members see everything about that learner, and each other’s names and emails. A linked phone gets the learner’s settings, approved cards, their photos and checks. Unless a member signs in on it, it never gets drafts, descriptions or emails.',
    },
    {
      title: 'Your phones',
      body: 'Each phone keeps a copy of recent data so that it works offline. Signing out removes that copy. Cards are read aloud by the phone’s own voice. For a linked phone, the server stores a random ID, who linked it, when it last synced, whether it has a voice and whether its clock is fast. If you turn on alerts, it can store that phone’s notification address until you sign out.',
    },
    {
      title: 'Security records',
      body: 'The server logs each request’s time, path and network address, but not what you typed. To stop guessing and misuse, it counts attempts by email, account and network address, each stored as a hash.',
    },
    {
      title: 'Keeping and deleting',
      body: 'Data stays until it is deleted. Deleting a learner removes their routines, photos and progress at once. Deleting your account also deletes the learners you own. Work you did for other people’s learners stays with them. The server’s logs and backups can last longer.',
    },
    {
      title: 'Questions',
      body: serverInfo ? describeContact(serverInfo) : 'Connect to the internet to see where to send questions.',
    },
  ];
}
