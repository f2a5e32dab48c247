"""The parts of the report that describe the test itself."""

from typing import Any

from reportlab.lib.enums import TA_CENTER
from reportlab.platypus import Flowable, Spacer, Table

from chorong.screenings import scoring
from chorong.screenings.choices import Eye, Outcome, OutcomeReason
from chorong.screenings.report import theme
from chorong.screenings.report.formatting import ReportContext, format_acuity, format_logmar
from chorong.screenings.report.names import build_name
from chorong.screenings.report.theme import build_caption, build_table, build_text

EYE_CARD_WIDTH = 104
LEVEL_LABEL_WIDTH = 84
LEVEL_INDICES = range(1, scoring.MAX_LEVEL_INDEX + 1)


def build_child_section(context: ReportContext) -> list[Flowable]:
    child, texts = context.test.child, context.texts
    details = [
        texts.birth_date.format(date=context.format_date(child.birth_date)),
        texts.age.format(years=context.test.age_years),
    ]
    if child.sex:
        details.append(texts.sexes[child.sex])
    return [
        *build_name(child.name, texts.code_point_note),
        build_text(" · ".join(details), color=theme.SECONDARY_TEXT),
    ]


def build_result_cards(context: ReportContext) -> Table:
    outcome = str(context.test.outcome)
    right_card, left_card = (_build_eye_card(context, eye) for eye in scoring.EYE_ORDER)
    return build_table(
        [[right_card, left_card, _build_outcome_card(context)]],
        [EYE_CARD_WIDTH, EYE_CARD_WIDTH, theme.CONTENT_WIDTH - 2 * EYE_CARD_WIDTH],
        ("BACKGROUND", (0, 0), (1, 0), theme.INSET),
        ("BACKGROUND", (2, 0), (2, 0), theme.OUTCOME_BACKGROUNDS[outcome]),
        ("LINEAFTER", (0, 0), (0, 0), 0.75, theme.BORDER),
        ("LINEBEFORE", (2, 0), (2, 0), 3, theme.OUTCOME_COLORS[outcome], "butt"),
        ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
        ("ROUNDEDCORNERS", theme.CORNER_RADII),
        padding=(10, 13),
    )


def build_warning_box(context: ReportContext) -> list[Flowable]:
    test, texts = context.test, context.texts
    previous_acuities = {Eye.RIGHT: test.previous_right_acuity, Eye.LEFT: test.previous_left_acuity}
    lines = [
        texts.drop_warning.format(
            eye=texts.eyes[eye],
            previous=format_acuity(scoring.convert_acuity_to_index(previous_acuity)),
            current=format_acuity(test.level_indices[eye]),
            date=context.format_date(test.previous_finished_at),
        )
        for eye, previous_acuity in previous_acuities.items()
        if previous_acuity and eye in test.dropped_eyes
    ]
    if lines and test.outcome != Outcome.REFER:
        lines.append(texts.drop_advice)
    if test.symptoms:
        lines.append(texts.symptom_advice)
    if not lines:
        return []
    box = build_table(
        [[[build_text(line, color=theme.WARNING_TEXT) for line in lines]]],
        [theme.CONTENT_WIDTH],
        ("BACKGROUND", (0, 0), (-1, -1), theme.WARNING_BACKGROUND),
        ("ROUNDEDCORNERS", theme.CORNER_RADII),
        padding=(7, 13),
    )
    return [Spacer(0, 6), box]


def build_levels_table(context: ReportContext) -> Table:
    texts = context.texts
    rows: list[list[Any]] = [
        [build_text(texts.level, size=8.5, is_bold=True)]
        + [
            build_text(format_acuity(index), size=8.5, is_bold=True, alignment=TA_CENTER)
            for index in LEVEL_INDICES
        ],
        [build_caption("logMAR")]
        + [build_caption(format_logmar(index), alignment=TA_CENTER) for index in LEVEL_INDICES],
    ]
    failed_cells = []
    for eye, correct_counts in context.test.correct_counts.items():
        row = [build_text(texts.eyes[eye], size=9, color=theme.EYE_COLORS[eye], is_bold=True)]
        for correct_count in correct_counts:
            is_failed = correct_count < scoring.MIN_CORRECT_COUNT
            if is_failed:
                failed_cells.append((len(row), len(rows)))
            color = theme.OUTCOME_COLORS[Outcome.REFER] if is_failed else theme.TEXT
            label = f"{correct_count}/{scoring.TRIALS_PER_LEVEL}"
            row.append(
                build_text(label, size=9, color=color, is_bold=is_failed, alignment=TA_CENTER)
            )
        untested_indices = LEVEL_INDICES[len(correct_counts) :]
        rows.append(row + [build_caption("–", alignment=TA_CENTER) for _ in untested_indices])

    level_width = (theme.CONTENT_WIDTH - LEVEL_LABEL_WIDTH) / len(LEVEL_INDICES)
    failed_background = theme.OUTCOME_BACKGROUNDS[Outcome.REFER]
    return build_table(
        rows,
        [LEVEL_LABEL_WIDTH, *[level_width] * len(LEVEL_INDICES)],
        ("BACKGROUND", (0, 0), (-1, 1), theme.TINT),
        ("BOTTOMPADDING", (0, 0), (-1, 0), 0),
        ("TOPPADDING", (0, 1), (-1, 1), 0),
        ("LINEBELOW", (0, 2), (-1, 2), 0.75, theme.BORDER),
        ("BOX", (0, 0), (-1, -1), 0.75, theme.BORDER),
        ("ROUNDEDCORNERS", theme.CORNER_RADII),
        *(("BACKGROUND", cell, cell, failed_background) for cell in failed_cells),
        padding=(4.5, 8),
    )


def build_conditions_table(context: ReportContext) -> Table:
    test, texts = context.test, context.texts
    symptoms = ", ".join(texts.symptom_names[symptom] for symptom in test.symptoms)
    conditions = [
        (texts.glasses, texts.glasses_values[test.with_glasses]),
        (texts.measured_distance, f"{test.min_distance_m:.2f}–{test.max_distance_m:.2f} m"),
        (texts.distance_calibration, texts.distance_methods[test.distance_method]),
        (texts.symptoms, symptoms or texts.no_symptoms),
        (texts.screen_calibration, texts.screen_methods[test.screen_method]),
        (texts.next_test, context.format_date(test.next_due_date)),
    ]
    cells = [[build_caption(label), build_text(value)] for label, value in conditions]
    return build_table(
        [cells[:3], cells[3:]],
        [theme.CONTENT_WIDTH * share for share in (0.41, 0.33, 0.26)],
        ("BACKGROUND", (0, 0), (-1, -1), theme.INSET),
        ("BOTTOMPADDING", (0, 0), (-1, 0), 0),
        ("ROUNDEDCORNERS", theme.CORNER_RADII),
        padding=(8, 10),
    )


def _build_eye_card(context: ReportContext, eye: Eye) -> list[Flowable]:
    level_index = context.test.level_indices[eye]
    color = theme.EYE_COLORS[eye]
    return [
        build_text(context.texts.eyes[eye], color=color, is_bold=True, alignment=TA_CENTER),
        build_text(format_acuity(level_index), size=30, is_bold=True, alignment=TA_CENTER),
        build_caption(f"logMAR {format_logmar(level_index)}", alignment=TA_CENTER),
    ]


def _build_outcome_card(context: ReportContext) -> list[Flowable]:
    test, texts = context.test, context.texts
    outcome, levels = str(test.outcome), test.level_indices
    reasons = [
        texts.reasons[reason].format(
            threshold=test.referral_threshold,
            level_difference=abs(levels[Eye.RIGHT] - levels[Eye.LEFT]),
        )
        for reason in test.outcome_reasons
    ]
    if test.outcome_reasons == [OutcomeReason.GAP]:
        reasons.append(texts.gap_only_advice)
    color = theme.OUTCOME_COLORS[outcome]
    return [
        build_text(texts.outcomes[outcome], size=16, color=color, is_bold=True),
        Spacer(0, 2),
        *(build_text(reason) for reason in reasons or [texts.normal_reason]),
        Spacer(0, 2),
        build_text(texts.advice[outcome], is_bold=True),
    ]
