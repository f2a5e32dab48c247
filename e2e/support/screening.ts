import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Direction } from '../../src/domain/optotype';
import type { Answer, Eye } from '../../src/domain/screening/procedure';
import type { Phone } from './phone';

type Translate = TFunction<['common', 'children', 'screening']>;

/** The analyzer needs several frames, 2 s apart, before a symbol shows. */
const SYMBOL_TIMEOUT_MS = 60_000;

/** Takes a screening through the UI, as the guardian and a child with a known acuity. */
export class ScreeningFlow {
  readonly symbol: Locator;
  private readonly page: Page;

  constructor(
    private readonly phone: Phone,
    private readonly t: Translate,
  ) {
    this.page = phone.page;
    this.symbol = this.page.getByRole('img', {
      name: t('screening:run.symbol'),
    });
  }

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Matches the progress indicator at symbol `number` of size `level`, both from 1. */
  getProgress(level: number, number: number): Locator {
    return this.page.getByRole('img', {
      name: this.t('screening:run.progress', {
        level,
        levelCount: 10,
        number,
        total: 5,
      }),
      exact: true,
    });
  }

  async openSetup(childName: string): Promise<void> {
    await this.getButton(
      this.t('children:card.startTestFor', { name: childName }),
    ).click();
  }

  async completeChecklist(): Promise<void> {
    for (const item of ['light', 'cover', 'withoutGlasses'] as const) {
      await this.page
        .getByRole('checkbox', { name: this.t(`screening:checklist.${item}`) })
        .click();
    }
  }

  /** Leaves Test Setup, and returns the id of the test that this creates. */
  async submitSetup(): Promise<string> {
    const response = this.page.waitForResponse(/\/tests$/);
    await this.getButton(this.t('common:continue')).click();
    return (await (await response).json()).id;
  }

  /** Goes from Home to Distance and Eye Check, and returns the test's id. */
  async startTest(childName: string): Promise<string> {
    await this.openSetup(childName);
    await this.completeChecklist();
    return this.submitSetup();
  }

  async readDirection(): Promise<Direction> {
    const testId = await this.symbol.getAttribute('data-testid', {
      timeout: SYMBOL_TIMEOUT_MS,
    });
    return testId!.replace('optotype-', '') as Direction;
  }

  async tapAnswer(answer: Answer): Promise<void> {
    await this.getButton(this.t(`screening:run.answer.${answer}`)).click();
  }

  async answerCorrectly(answerCount: number): Promise<void> {
    for (let index = 0; index < answerCount; index++) {
      await this.tapAnswer(await this.readDirection());
    }
  }

  /** Gets every symbol right through `acuity`, then 2 of 5 at the next level. */
  async testEye(eye: Eye, acuity: number): Promise<void> {
    const failedLevel = Math.floor(acuity * 10) + 1;
    const missedSymbol = [3, 4, 5]
      .map(number => this.getProgress(failedLevel, number))
      .reduce((union, locator) => union.or(locator));
    const stageEnd = this.page.getByRole('heading', {
      name: this.t(
        eye === 'R' ? 'screening:rest.title' : 'screening:finish.title',
      ),
    });
    for (;;) {
      await this.symbol.or(stageEnd).waitFor({ timeout: SYMBOL_TIMEOUT_MS });
      if (await stageEnd.isVisible()) {
        return;
      }
      const direction = await this.readDirection();
      const wrongAnswer = direction === 'up' ? 'down' : 'up';
      await this.tapAnswer(
        (await missedSymbol.isVisible()) ? wrongAnswer : direction,
      );
    }
  }

  /** Moves the cover to the right eye and ends the rest. */
  async switchEye(): Promise<void> {
    await this.phone.updateState({ coveredEye: 'R' });
    await this.getButton(this.t('screening:rest.next')).click();
  }

  /** Runs both eyes from Distance and Eye Check, and waits for Result. */
  async testBothEyes(rightAcuity: number, leftAcuity: number): Promise<void> {
    await this.testEye('R', rightAcuity);
    await this.switchEye();
    await this.testEye('L', leftAcuity);
    await expect(this.page.getByTestId('acuity-R')).toBeVisible();
  }
}
