import { auth } from './auth';
import { billing } from './billing';
import { chat } from './chat';
import { children } from './children';
import { common } from './common';
import { dashboard } from './dashboard';
import { errors } from './errors';
import { notifications } from './notifications';
import { settings } from './settings';
import { subjects } from './subjects';
import { summary } from './summary';
import { transcripts } from './transcripts';
import { tutor } from './tutor';

export const en = {
  auth,
  billing,
  chat,
  children,
  common,
  dashboard,
  errors,
  notifications,
  settings,
  subjects,
  summary,
  transcripts,
  tutor,
};
