import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { type Direction, DIRECTIONS } from '../../src/domain/optotype';
import type { Eye } from '../../src/domain/screening/procedure';
import type { Phone } from './phone';

type Translate = TFunction<['common', 'children', 'screening']>;

/** The analyzer needs several frames, 2 s apart, before a symbol shows. */
const SYMBOL_TIMEOUT_MS = 60_000;

function chooseCorrectAnswer(direction: Direction): Direction {
  return direction;
}

function chooseWrongAnswer(direction: Direction): Direction {
  return direction === 'up' ? 'down' : 'up';
}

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
    const values = { level, levelCount: 10, number, total: 5 };
    return this.page.getByLabel(this.t('screening:run.progress', values), {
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

  async waitForSymbol(): Promise<void> {
    await this.symbol.waitFor({ timeout: SYMBOL_TIMEOUT_MS });
  }

  /**
   * Matches the button that answers whichever symbol is shown when it is clicked.
   * Reading the symbol first would race with a pause, which draws a new direction.
   */
  private getAnswerButton(
    scope: Locator,
    chooseAnswer: (direction: Direction) => Direction,
  ): Locator {
    return DIRECTIONS.map(direction =>
      scope
        .filter({ has: this.page.getByTestId(`optotype-${direction}`) })
        .getByLabel(this.t(`screening:run.answer.${chooseAnswer(direction)}`), {
          exact: true,
        }),
    ).reduce((union, locator) => union.or(locator));
  }

  /** Taps `tapCount` times. A slow analysis can leave some of those answers unscored. */
  async answerCorrectly(tapCount: number): Promise<void> {
    const button = this.getAnswerButton(
      this.page.locator('body'),
      chooseCorrectAnswer,
    );
    for (let index = 0; index < tapCount; index++) {
      await button.click({ timeout: SYMBOL_TIMEOUT_MS });
    }
  }

  /** Gets every symbol right through `acuity`, then 2 of 5 at the next level. */
  async testEye(eye: Eye, acuity: number): Promise<void> {
    const failedLevel = Math.floor(acuity * 10) + 1;
    const missedSymbol = [3, 4, 5]
      .map(number => this.getProgress(failedLevel, number))
      .reduce((union, locator) => union.or(locator));
    const body = this.page.locator('body');
    const button = this.getAnswerButton(
      body.filter({ hasNot: missedSymbol }),
      chooseCorrectAnswer,
    ).or(
      this.getAnswerButton(
        body.filter({ has: missedSymbol }),
        chooseWrongAnswer,
      ),
    );
    // The celebration gives way to Result after a few seconds, so a slow poll can miss it.
    const stageEnd =
      eye === 'R'
        ? this.getButton(this.t('screening:rest.next'))
        : this.page
            .getByText(this.t('screening:finish.message'))
            .or(this.page.getByTestId('acuity-R'))
            .first();
    for (;;) {
      await this.symbol.or(stageEnd).waitFor({ timeout: SYMBOL_TIMEOUT_MS });
      if (await stageEnd.isVisible()) {
        return;
      }
      await button.click({ timeout: SYMBOL_TIMEOUT_MS });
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
