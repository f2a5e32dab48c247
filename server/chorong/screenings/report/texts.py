"""The report's text in each language. Values in braces are filled in with str.format."""
# ruff: noqa: E501

from dataclasses import dataclass

from chorong.accounts.models import Language
from chorong.children.models import Sex
from chorong.screenings.choices import (
    DistanceMethod,
    Eye,
    Outcome,
    OutcomeReason,
    ScreenMethod,
    Symptom,
)


@dataclass(frozen=True)
class ReportTexts:
    product_name: str
    title: str
    date_format: str
    code_point_note: str
    birth_date: str
    age: str
    sexes: dict[str, str]
    eyes: dict[str, str]
    outcomes: dict[str, str]
    advice: dict[str, str]
    reasons: dict[str, str]
    normal_reason: str
    gap_only_advice: str
    drop_warning: str
    drop_advice: str
    symptom_advice: str
    levels_heading: str
    levels_caption: str
    level: str
    conditions_heading: str
    glasses: str
    glasses_values: dict[bool, str]
    measured_distance: str
    distance_calibration: str
    distance_methods: dict[str, str]
    screen_calibration: str
    screen_methods: dict[str, str]
    symptoms: str
    symptom_names: dict[str, str]
    no_symptoms: str
    next_test: str
    history_heading: str
    history_captions: dict[bool, str]
    referral_range: str
    history_columns: tuple[str, str, str, str, str]
    earlier_tests: str
    disclaimer: str
    method: str


ENGLISH = ReportTexts(
    product_name="Chorong",
    title="Home vision screening report",
    date_format="{0.day} {0:%b} {0.year}",
    code_point_note="[U+…] is the Unicode number of a character in the name that this report cannot print.",
    birth_date="Born {date}",
    age="Age {years} at the test",
    sexes={Sex.FEMALE: "Girl", Sex.MALE: "Boy"},
    eyes={Eye.RIGHT: "Right eye", Eye.LEFT: "Left eye"},
    outcomes={Outcome.NORMAL: "Normal", Outcome.RECHECK: "Recheck", Outcome.REFER: "Refer"},
    advice={
        Outcome.NORMAL: "Any eye symptom still needs an examination.",
        Outcome.RECHECK: "Please test again soon, or ask an eye doctor.",
        Outcome.REFER: "Please see an eye doctor for a full examination.",
    },
    reasons={
        OutcomeReason.RIGHT_EYE_LOW: "The right eye is at or below {threshold}, the limit for this age.",
        OutcomeReason.LEFT_EYE_LOW: "The left eye is at or below {threshold}, the limit for this age.",
        OutcomeReason.GAP: "The eyes differ by {level_difference} levels.",
        OutcomeReason.RIGHT_EYE_BORDERLINE: "The right eye is one level above {threshold}, the limit for this age.",
        OutcomeReason.LEFT_EYE_BORDERLINE: "The left eye is one level above {threshold}, the limit for this age.",
    },
    normal_reason="Both eyes are in the expected range for this age.",
    gap_only_advice="A lapse of attention can cause this too, so a retest is useful.",
    drop_warning="{eye} dropped from {previous} to {current} since {date}.",
    drop_advice="Please ask an eye doctor about this change.",
    symptom_advice="You noticed a symptom. Please see an eye doctor, whatever this result says.",
    levels_heading="Answers per level",
    levels_caption="Correct answers out of 5. Three or more pass a level.",
    level="Decimal acuity",
    conditions_heading="Test conditions",
    glasses="Glasses",
    glasses_values={True: "Worn", False: "Not worn"},
    measured_distance="Measured distance (target 2.8–3.2 m)",
    distance_calibration="Distance calibration",
    distance_methods={
        DistanceMethod.FORMULA: "Estimated from age",
        DistanceMethod.CALIBRATED: "Tape-measured at 3 m",
    },
    screen_calibration="Symbol size calibration",
    screen_methods={
        ScreenMethod.DEVICE: "Phone's pixel density",
        ScreenMethod.CALIBRATED: "Measured with a card or ruler",
    },
    symptoms="Symptoms noticed at home",
    symptom_names={
        Symptom.EYE_TURN: "Eye turn",
        Symptom.WHITE_PUPIL: "White pupil",
        Symptom.SQUINTING: "Narrowing the eyes to see",
        Symptom.HEAD_TILT: "Head tilt",
    },
    no_symptoms="None reported",
    next_test="Next test due",
    history_heading="History",
    history_captions={
        True: "The chart shows the tests with glasses.",
        False: "The chart shows the tests without glasses.",
    },
    referral_range="Referral range at this age",
    history_columns=("Date", "Right", "Left", "Glasses", "Outcome"),
    earlier_tests="Earlier tests in the app: {count}",
    disclaimer="This is a screening, not a diagnosis. It does not replace an eye examination.",
    method=(
        "A guardian ran this test at home: single tumbling-E symbols on a phone at 3 m, one eye at "
        "a time, ascending from 0.1 to at most 1.0. Acuity is the last level passed. The camera "
        "checked the distance and the eye cover. The method has not been clinically validated."
    ),
)

KOREAN = ReportTexts(
    product_name="초롱",
    title="가정 시력 선별검사 결과지",
    date_format="{0.year}. {0.month}. {0.day}.",
    code_point_note="[U+…]는 이름에서 이 결과지에 인쇄할 수 없는 글자의 유니코드 번호예요.",
    birth_date="생년월일 {date}",
    age="검사 당시 만 {years}세",
    sexes={Sex.FEMALE: "여아", Sex.MALE: "남아"},
    eyes={Eye.RIGHT: "오른쪽 눈", Eye.LEFT: "왼쪽 눈"},
    outcomes={Outcome.NORMAL: "정상", Outcome.RECHECK: "재검사", Outcome.REFER: "진료 권장"},
    advice={
        Outcome.NORMAL: "눈에 이상 증상이 있다면 진료를 받아 보세요.",
        Outcome.RECHECK: "가까운 시일에 다시 검사하거나 안과에 문의해 보세요.",
        Outcome.REFER: "안과에서 정밀 검사를 받아 보세요.",
    },
    reasons={
        OutcomeReason.RIGHT_EYE_LOW: "오른쪽 눈이 이 나이의 기준({threshold}) 이하예요.",
        OutcomeReason.LEFT_EYE_LOW: "왼쪽 눈이 이 나이의 기준({threshold}) 이하예요.",
        OutcomeReason.GAP: "두 눈의 시력이 {level_difference}단계 차이 나요.",
        OutcomeReason.RIGHT_EYE_BORDERLINE: "오른쪽 눈이 이 나이의 기준({threshold})보다 한 단계만 높아요.",
        OutcomeReason.LEFT_EYE_BORDERLINE: "왼쪽 눈이 이 나이의 기준({threshold})보다 한 단계만 높아요.",
    },
    normal_reason="두 눈 모두 이 나이에 기대되는 범위예요.",
    gap_only_advice="잠깐 집중이 흐트러져도 생길 수 있어서, 다시 검사해 보면 도움이 돼요.",
    drop_warning="{eye} 시력이 지난 검사({date})보다 떨어졌어요: {previous} → {current}",
    drop_advice="이 변화에 대해 안과에 문의해 보세요.",
    symptom_advice="관찰된 증상이 있어요. 검사 결과와 관계없이 안과 진료를 받아 보세요.",
    levels_heading="단계별 정답 수",
    levels_caption="5개 중 3개 이상 맞히면 통과예요.",
    level="소수 시력",
    conditions_heading="검사 조건",
    glasses="안경",
    glasses_values={True: "착용", False: "미착용"},
    measured_distance="측정 거리 (기준 2.8–3.2 m)",
    distance_calibration="거리 보정",
    distance_methods={
        DistanceMethod.FORMULA: "나이로 추정",
        DistanceMethod.CALIBRATED: "줄자로 3 m를 재서 보정",
    },
    screen_calibration="시표 크기 보정",
    screen_methods={
        ScreenMethod.DEVICE: "기기의 화면 밀도 사용",
        ScreenMethod.CALIBRATED: "카드나 자로 재서 보정",
    },
    symptoms="집에서 관찰한 증상",
    symptom_names={
        Symptom.EYE_TURN: "눈 돌아감",
        Symptom.WHITE_PUPIL: "하얀 동공",
        Symptom.SQUINTING: "눈 찡그림",
        Symptom.HEAD_TILT: "고개 기울임",
    },
    no_symptoms="없음",
    next_test="다음 검사일",
    history_heading="검사 기록",
    history_captions={
        True: "그래프는 안경을 쓰고 한 검사예요.",
        False: "그래프는 안경 없이 한 검사예요.",
    },
    referral_range="이 나이의 진료 권장 범위",
    history_columns=("날짜", "오른쪽", "왼쪽", "안경", "결과"),
    earlier_tests="앱에 이전 검사 {count}건이 더 있어요.",
    disclaimer="이 결과는 선별검사이며 진단이 아니에요. 안과 검진을 대신할 수 없어요.",
    method=(
        "보호자가 집에서 진행한 검사예요. 3 m 거리의 휴대폰에 E 시표를 하나씩 보여 주고, 한 눈씩 "
        "0.1부터 최대 1.0까지 올려 마지막으로 통과한 단계를 시력으로 기록해요. 거리와 눈 가림은 "
        "카메라로 확인했어요. 임상 검증을 거치지 않은 방법이에요."
    ),
)

TEXTS_BY_LANGUAGE: dict[str, ReportTexts] = {Language.ENGLISH: ENGLISH, Language.KOREAN: KOREAN}
