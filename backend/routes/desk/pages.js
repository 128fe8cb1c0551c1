import {readFileSync, readdirSync} from 'node:fs';
import {basename, join} from 'node:path';

import Mustache from 'mustache';

import folder from './folder.cjs';
import {cookieOptions} from './guards.js';
import {Refusal} from '../../services/refusal.js';
import {answerErrors} from '../errors.js';

const SECTIONS = [
  {label: 'Overview', href: '/desk'},
  {label: 'Lists', href: '/desk/lists'},
  {label: 'Invoices', href: '/desk/invoices'},
  {label: 'Notes', href: '/desk/notes'},
  {label: 'People', href: '/desk/people'},
  {label: 'Stable', href: '/desk/stable'},
];
const NOTICE_COOKIE = 'deskNotice';
const NOTICE_SECONDS = 60;

const readTemplates = () => {
  const templates = join(folder, 'templates');
  return Object.fromEntries(
    readdirSync(templates).map(file => [
      basename(file, '.mustache'),
      readFileSync(join(templates, file), 'utf8'),
    ]),
  );
};

const findSection = ({url}) =>
  SECTIONS.findLast(({href}) => url.startsWith(href));

const takeNotice = reply => {
  const notice = reply.request.cookies?.[NOTICE_COOKIE];
  if (notice) {
    reply.clearCookie(NOTICE_COOKIE, cookieOptions(reply.request));
  }
  return notice;
};

const describeFrame = reply => {
  const {user, settings} = reply.request;
  const current = findSection(reply.request);
  return {
    notice: takeNotice(reply),
    username: user?.username,
    stableName: settings?.name || user?.serial || 'Horse Trainer Accounting',
    sections: SECTIONS.map(section => ({
      ...section,
      isCurrent: section === current,
    })),
  };
};

const showRefusal = (reply, {status, body}) =>
  reply.page('refusal', {
    title: status === 404 ? 'Not found' : 'That did not work',
    message: body.message,
    problems: body.problems?.slice(1).map(({message}) => message),
    back: findSection(reply.request),
    isTakeOverNeeded: body.error === 'other_office',
  });

/**
 * `reply.page(name, view)` sends templates/NAME.mustache in the layout, with
 * `view.title` as its title and every other template as a partial.
 * `reply.goTo(path, notice)` redirects, and the next page shows the notice once.
 */
export const servePages = app => {
  const templates = readTemplates();
  app.decorateReply('page', function (name, view) {
    const page = {...view, frame: describeFrame(this)};
    const content = Mustache.render(templates[name], page, templates);
    return this.type('text/html; charset=utf-8').send(
      Mustache.render(templates.layout, {...page, content}),
    );
  });
  app.decorateReply('goTo', function (path, notice) {
    if (notice) {
      this.setCookie(NOTICE_COOKIE, notice, {
        ...cookieOptions(this.request),
        maxAge: NOTICE_SECONDS,
      });
    }
    return this.redirect(path, 303);
  });
  answerErrors(app, showRefusal);
};

/** Gives the refusal that `work` ends in, if any, for a form to show beside what was typed. */
export const catchRefusal = async work => {
  try {
    await work();
  } catch (error) {
    if (error instanceof Refusal) {
      return error;
    }
    throw error;
  }
};
