import type { Locator, Page } from '@playwright/test';

import { DAY_MS } from '@/domain/day';
import { en } from '@/i18n/en';
import { ko } from '@/i18n/ko';

import { ENGLISH } from '../../support/data';
import { backupOf, chooseBackup, expect, openApp, test } from './app';

interface Stop {
  name: string;
  kind: 'screen' | 'sheet';
}

interface Tour {
  language: 'en' | 'ko';
  sample: boolean;
  /** Called at each screen and sheet, once it is drawn. */
  look: (stop: Stop) => Promise<void>;
}

type Inside = () => Promise<unknown>;

/** Matches a text whatever values fill it. */
function filled(text: string) {
  return new RegExp(`^${text.replace(/[.*+?^$()|[\]]/g, '\\$&').replace(/\{\{.*?\}\}/g, '.+')}$`);
}

/** Goes through every screen and sheet by taps, since a reload would end the sample. */
export async function tour(page: Page, { language, sample, look }: Tour) {
  const { common, today, timer, progress, mistakes, review, exams, goals, settings, sheets, help } = {
    en,
    ko,
  }[language];
  const dialogs = page.locator('[aria-modal]');
  const control = (role: Parameters<Page['getByRole']>[0], name: string | RegExp) =>
    page.getByRole(role, { name: typeof name === 'string' ? filled(name) : name }).filter({ visible: true });
  let depth = 0;
  // A sheet comes after its screen in the page, and the one in front comes last.
  const front = (found: Locator) => (depth > 0 ? found.last() : found.first());
  const button = (name: string | RegExp) => front(control('button', name));
  const choose = (name: string | RegExp) => front(control('radio', name)).tap();
  const starting = (text: string) => new RegExp(filled(text).source.slice(0, -1));

  const stop = (name: string) =>
    test.step(name, async () => {
      await expect(page.getByRole('heading', { level: 1 })).toHaveCount(1);
      if (depth === 0) await expect(page.getByTestId('plain-rows').filter({ visible: true })).toHaveCount(0);
      await look({ name, kind: depth > 0 ? 'sheet' : 'screen' });
    });
  const tab = async (name: keyof typeof common.tabs) => {
    await control('tab', common.tabs[name]).tap();
    await expect(
      control('heading', { today, progress, mistakes, exams, goals }[name].title).first(),
    ).toBeVisible();
    await stop(name);
  };
  const screen = async (name: string, opener: Locator, inside?: Inside) => {
    const left = await page.getByRole('heading', { level: 1 }).innerText();
    await opener.tap();
    await expect(page.getByRole('heading', { level: 1 })).not.toHaveText(left);
    await stop(name);
    await inside?.();
    await button(common.back).tap();
  };
  /** `closes` is how many sheets its Close button takes away, since a menu goes with the sheet that it opened. */
  const sheet = async (name: string, open: Locator | Inside, inside?: Inside, closes = 1) => {
    await (typeof open === 'function' ? open() : open.tap());
    const own = ++depth;
    await expect(dialogs).toHaveCount(own);
    await stop(name);
    await inside?.();
    if (depth < own) return;
    await button(common.close).tap();
    depth -= closes;
    await expect(dialogs).toHaveCount(depth);
  };
  const discard = async () => {
    await button(common.close).tap();
    await expect(dialogs).toHaveCount(depth + 1);
    await button(common.discard).tap();
    await expect(dialogs).toHaveCount(--depth);
  };
  const fromMenu = (menu: Locator, name: string, row: string, inside?: Inside) =>
    menu.tap().then(async () => {
      await expect(dialogs).toHaveCount(++depth);
      await sheet(name, button(starting(row)), inside, 2);
    });

  async function visitToday() {
    await tab('today');
    await sheet('calendar', button(today.pickDay));
    await sheet('routines', button(today.routines.title), () => sheet('routine', button(today.routines.add)));
    if (!sample) return;
    await sheet('task', button(common.editItem), async () => {
      await sheet('date picker', button(`${today.date}: ${common.pickDate}`));
      await front(control('textbox', today.taskTitle)).fill('Longer');
      await sheet('discard', button(common.close));
      await discard();
    });
    await sheet('from the syllabus', button(today.fromSyllabus));
  }

  const visitTimer = () =>
    screen('timer', button(new RegExp(`${timer.openTimer}$`)), async () => {
      await sheet('paint', button(timer.grid.paintCells));
      await sheet('session', button(timer.sessions.enter));
      await screen('study time', button(timer.views.title), async () => {
        await sheet('daily goal', button(starting(timer.settings.goal)));
        await choose(timer.views.month);
        await stop('study time by month');
      });
      if (!sample) return;
      await button(timer.start).tap();
      await page.clock.fastForward('05:00:00');
      await stop('timer running');
      await sheet('switch subject', page.getByRole('radio', { checked: false }).first());
      await sheet('forgotten timer', button(timer.stop));
    });

  async function visitProgress() {
    await tab('progress');
    await sheet('new subject', () => scrolledTo(button(progress.addSubject)));
    if (!sample) return;
    await sheet('templates', () => scrolledTo(button(progress.template.title)));
    await page.mouse.wheel(0, -100_000);
    const insights = button(progress.insights);
    const [subject, topic] = [0, 1].map((index) => control('button', common.editItem).nth(index));
    await subject.waitFor();
    // A wide window has them beside the tree.
    if (await insights.count())
      await sheet('insights', async () => {
        await insights.tap();
        await control('heading', progress.pace.title).waitFor();
      });
    await sheet('subject menu', subject);
    await fromMenu(subject, 'delete subject', common.delete);
    await sheet('item menu', topic);
    await fromMenu(topic, 'add items', progress.node.addInside, async () => {
      for (const mode of ['series', 'outline'] as const) {
        await choose(progress.add[mode]);
        await stop(`add items, ${mode}`);
      }
    });
    await fromMenu(topic, 'rename', progress.node.rename);
    await fromMenu(topic, 'reorder', progress.reorder);
    await fromMenu(topic, 'move', progress.node.move);
    await fromMenu(topic, 'delete item', common.delete);
  }

  /** The end of a virtualised list is drawn only once it is near. */
  async function scrolledTo(target: Locator) {
    await page.mouse.move(250, 300);
    await expect(async () => {
      await page.mouse.wheel(0, 100_000);
      await target.tap({ timeout: 1000 });
    }).toPass({ intervals: [100] });
  }

  async function visitMistakes() {
    await tab('mistakes');
    await sheet('mistake', button(mistakes.add));
    await sheet('reasons', button(mistakes.reasons.title), async () => {
      if (sample) await sheet('reason', button(/\d/));
    });
    if (sample) {
      await sheet('filters', button(mistakes.list.filters));
      await screen('re-solve', button(mistakes.resolve.prompt), () =>
        sheet('daily limit', button(mistakes.resolve.capButton)),
      );
    }
    await screen('paper review', button(review.title), async () => {
      if (!sample) return;
      await choose(review.mock);
      await button(review.next).tap();
      for (const index of [2, 11, 27]) await page.getByRole('checkbox').nth(index).tap();
      await stop('paper review, marks');
      await button(review.next).tap();
      await stop('paper review, reasons');
      await button(common.save).waitFor();
      for (let step = 0; step < 2; step++) await button(common.back).tap();
    });
    if (sample) await control('button', common.discard).tap();
  }

  async function visitExams() {
    await tab('exams');
    await sheet('score', button(exams.addScore), async () => {
      await choose(exams.kinds.past);
      await stop('score of a past paper');
      await choose(exams.kinds.mock);
    });
    await sheet('paste', button(sheets.paste.button), async () => {
      await control('textbox', sheets.paste.label).fill('날짜\t점수\n2026-10-03\t71.5\n2026-10-10\t?');
      await page.getByText('71.5 / 100').waitFor();
      await stop('paste, preview');
      await discard();
    });
    if (!sample) return;
    await sheet('academy line', button(exams.fit.addLine));
    await sheet('fit', button(/z = /), async () => {
      await sheet('figures', button(exams.references.addYear));
      await sheet('weights', button(starting(exams.references.weights)));
    });
    await sheet('all scores', button(exams.list.seeAll));
    await choose(exams.kinds.past);
    await control('heading', exams.papers.grid).waitFor();
    await stop('past papers');
  }

  async function visitSchool() {
    await control('heading', goals.checklist.title).waitFor();
    await sheet('edit school', button(goals.form.title));
    await sheet('status', button(goals.status.change));
    await sheet('date', button(goals.dates.add));
    await sheet('reference figures', button(goals.school.figures));
    await sheet('exam site', button(goals.site.set));
    if (!sample) return;
    await sheet('checklist item', control('button', common.editItem).last());
    await sheet('delete school', button(goals.school.remove));
  }

  async function visitGoals() {
    await tab('goals');
    await sheet('add a school', button(goals.add.title), () =>
      sheet('custom school', button(goals.add.custom)),
    );
    if (sample) return screen('school', button(starting(goals.season.dueNext)), visitSchool);
    await button(goals.add.title).tap();
    await screen('school', dialogs.getByRole('button', { name: /한양대학교/ }).first(), visitSchool);
  }

  await openApp(page, '/help');
  await button(sample ? help.sample.enter : common.back).tap();
  await visitToday();
  await visitTimer();
  await visitProgress();
  await visitMistakes();
  await visitExams();
  await visitGoals();
  await screen('help', button(common.help));
  await screen('settings', button(common.settings), async () => {
    if (sample) return;
    await sheet('import', () => chooseBackup(page, JSON.stringify(backupOf({ subjects: [ENGLISH] }))));
    await sheet('erase', button(settings.erase.button));
  });

  if (sample) {
    // The sample's first exam is 19 days ahead.
    await page.clock.fastForward(18 * DAY_MS);
    await control('tab', common.tabs.today).tap();
    await screen('exam day', button(new RegExp(goals.eve.open)));
    return;
  }
  for (const path of ['/mistakes/re-solve', '/goals/unknown', '/goals/unknown/exam-day']) {
    await page.goto(path);
    await stop(path);
  }
}
