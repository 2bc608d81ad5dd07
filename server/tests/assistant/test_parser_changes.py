import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from slipway.assistant.parser.command_parser import OWNER_ONLY_REPLY, FollowUp
from slipway.assistant.tool_arguments import (
    ProposeAgreement,
    ProposeDeliveryZones,
    ProposeFleetItems,
    ProposeFleetUpdates,
    ProposeStandardPresets,
    ToolArguments,
)
from tests.assistant.parser_support import interpret_texts

TYPE_BY_NAME = {"Paddleboard": "paddleboard", "Kayak": "kayak", "Boat": "boat", "Pontoon": "boat"}
KAYAKS = {"fleet_item_types": ["kayak"]}
JET_SKIS = {"fleet_item_types": ["jet_ski"]}
SPARK_1 = {"fleet_item_names": ["Spark 1"]}


def create_group(quantity, base_name, hourly_price, **fields):
    item_type = TYPE_BY_NAME.get(base_name.split()[-1], "jet_ski")
    group = {"type": item_type, "quantity": quantity, "base_name": base_name}
    return group | {"hourly_price": hourly_price} | fields


def create_presets(*pairs):
    return [{"duration_minutes": minutes, "price": price} for minutes, price in pairs]


# fmt: off
NEW_FLEET_ITEM_CASES = [
    ("Add three paddleboards at 25/h", [create_group(3, "Paddleboard", 25)]),
    ("add 3 SUPs at $25 an hour", [create_group(3, "Paddleboard", 25)]),
    ("  ADD   3 paddle boards @ 25 / hr. ", [create_group(3, "Paddleboard", 25)]),
    ("Could you please add three stand-up paddleboards for twenty-five dollars per hour?",
     [create_group(3, "Paddleboard", 25)]),
    ("add 3 sup's, $25/hour each", [create_group(3, "Paddleboard", 25)]),
    ("3 paddleboards 25/h", [create_group(3, "Paddleboard", 25)]),
    ("add 3x kayaks at 22,50/h", [create_group(3, "Kayak", "22.50")]),
    ("add kayak x4 at 20", [create_group(4, "Kayak", 20)]),
    ("I'd like to add a couple of jetskis at 95 bucks an hour", [create_group(2, "Jet Ski", 95)]),
    ("We just bought two new WaveRunners, 110 per hour", [create_group(2, "WaveRunner", 110)]),
    ("add half a dozen kayaks to my fleet at $20 hourly", [create_group(6, "Kayak", 20)]),
    ("add another PWC at a hundred and twenty an hour", [create_group(1, "Jet Ski", 120)]),
    ("add 2 Yamaha wave runners at 90/h", [create_group(2, "Yamaha WaveRunner", 90)]),
    ("add a boat at $1,200.00/h", [create_group(1, "Boat", 1200)]),
    ("add two tandem kayaks at 35/h", [create_group(2, "Tandem Kayak", 35, capacity=2)]),
    ("add two 3-seater jet skis at 110/h", [create_group(2, "Jet Ski", 110, capacity=3)]),
    ("add a pontoon boat that seats 10 at 150/h", [create_group(1, "Pontoon", 150, capacity=10)]),
    ("add a boat for 8 people at 150/h", [create_group(1, "Boat", 150, capacity=8)]),
    ("add a jet ski called Spark 3 at 95/h", [create_group(1, "Jet Ski", 95, names=["Spark 3"])]),
    ("add a boat named “Reel Time for Two” at 150/h",
     [create_group(1, "Boat", 150, names=["Reel Time for Two"])]),
    ("add kayaks named Red, Green and Blue at 20/h",
     [create_group(3, "Kayak", 20, names=["Red", "Green", "Blue"])]),
    ("add 2 kayaks at 20/h, 2 hours for 35 and half day 60",
     [create_group(2, "Kayak", 20, presets=create_presets((120, 35), (240, 60)))]),
    ("I have 4 jet skis at 95/h and 6 kayaks at $25 an hour",
     [create_group(4, "Jet Ski", 95), create_group(6, "Kayak", 25)]),
    ("Set up two Sea-Doos at 90, one pontoon at 150 and five SUPs at 20",
     [create_group(2, "Sea-Doo", 90), create_group(1, "Pontoon", 150),
      create_group(5, "Paddleboard", 20)]),
    ("add 2 kayaks and 3 SUPs, all at 20/h",
     [create_group(2, "Kayak", 20), create_group(3, "Paddleboard", 20)]),
    ("I want 3 paddleboards at 25/h", [create_group(3, "Paddleboard", 25)]),
    ("put 3 kayaks in the fleet at an hourly rate of 20", [create_group(3, "Kayak", 20)]),
    ("add Kayak 7 at 20/h", [create_group(1, "Kayak", 20, names=["Kayak 7"])]),
    ("We have 2 jet skis and 3 kayaks. Jet skis are 90/h and kayaks are 20/h",
     [create_group(2, "Jet Ski", 90), create_group(3, "Kayak", 20)]),
    ("Add:\n2 kayaks 20/h\n1 boat 100/h",
     [create_group(2, "Kayak", 20), create_group(1, "Boat", 100)]),
]

FLEET_UPDATE_CASES = [
    ("set kayaks to 30/h", [KAYAKS | {"hourly_price": 30}]),
    ("Change the kayak price to $30", [KAYAKS | {"hourly_price": 30}]),
    ("make all jet skis ninety five an hour", [JET_SKIS | {"hourly_price": 95}]),
    ("WaveRunners are $99 an hour now", [JET_SKIS | {"hourly_price": 99}]),
    ("set spark1 to 99.50", [SPARK_1 | {"hourly_price": "99.50"}]),
    ("raise the kayak price from 25 to 30", [KAYAKS | {"hourly_price": 30}]),
    ("Spark 1 needs repairs", [SPARK_1 | {"status": "maintenance"}]),
    ("raise Spark 1 to 110", [SPARK_1 | {"hourly_price": 110}]),
    ("set the Sparks to 100/h",
     [{"fleet_item_names": ["Spark 1", "Spark 2"], "hourly_price": 100}]),
    ("set kayaks and SUPs to 28/h",
     [{"fleet_item_types": ["kayak", "paddleboard"], "hourly_price": 28}]),
    ("set kayaks to 30/h and jet skis to 100/h",
     [KAYAKS | {"hourly_price": 30}, JET_SKIS | {"hourly_price": 100}]),
    ("Raise jet ski prices by 10%", [JET_SKIS | {"price_change_pct": 10}]),
    ("increase all prices by five percent", [{"price_change_pct": 5}]),
    ("lower kayaks by $5", [KAYAKS | {"price_change_amount": -5}]),
    ("raise kayaks by 10% and cut jet skis by 5%",
     [KAYAKS | {"price_change_pct": 10}, JET_SKIS | {"price_change_pct": -5}]),
    ("Add a half-day preset for kayaks at 70", [KAYAKS | {"presets": create_presets((240, 70))}]),
    ("set jet skis to $170 for 2 hours", [JET_SKIS | {"presets": create_presets((120, 170))}]),
    ("jet skis: 30 min 60, 2h 170, full day 500",
     [JET_SKIS | {"presets": create_presets((30, 60), (120, 170), (480, 500))}]),
    ("put Spark 1 in maintenance", [SPARK_1 | {"status": "maintenance"}]),
    ("Spark 1 is back in service", [SPARK_1 | {"status": "active"}]),
    ("hide the kayaks from the website", [KAYAKS | {"show_online": False}]),
    ("show Spark 1 online", [SPARK_1 | {"show_online": True}]),
]

ZONE_CASES = [
    ("Add a delivery zone North Beach for 20", [{"name": "North Beach", "fee": 20}]),
    ("create a zone called marina bay with a $15 fee", [{"name": "Marina Bay", "fee": 15}]),
    ("we deliver to Key Biscayne for thirty dollars", [{"name": "Key Biscayne", "fee": 30}]),
    ("add Pier 39 for $12.50 as a delivery zone", [{"name": "Pier 39", "fee": "12.50"}]),
    ("add Zone A for 10", [{"name": "Zone A", "fee": 10}]),
    ("add a zone called Zone 1 for 10", [{"name": "Zone 1", "fee": 10}]),
    ("add zone The Keys for 30", [{"name": "The Keys", "fee": 30}]),
    ("add zone Downtown, free", [{"name": "Downtown", "fee": 0}]),
    ("add zone South Beach, $25, zip codes 33139, 33140 and 33141",
     [{"name": "South Beach", "fee": 25, "postcodes": ["33139", "33140", "33141"]}]),
    ("new zone Harbour postcodes bh15 1hj, BH13 for 10",
     [{"name": "Harbour", "fee": 10, "postcodes": ["BH15 1HJ", "BH13"]}]),
    ("add zones North Beach 20 and Downtown 35",
     [{"name": "North Beach", "fee": 20}, {"name": "Downtown", "fee": 35}]),
]

DECLINED_TEXTS = [
    "don't add three paddleboards at 25/h",
    "add no kayaks at 20/h",
    "add 2 or 3 kayaks at 20/h",
    "add 2.5 kayaks at 20/h",
    "add 0 kayaks at 20/h",
    "add 500 kayaks at 20/h",
    "add -2 kayaks at 20/h",
    "add 2 kayaks at -20/h",
    "add 2 kayaks at 1,200/h",
    "add 2 kayaks at €20/h",
    "add 2 kayaks at 20/h or 25/h",
    "add 2 kayaks at 20 per week",
    "add 2 kayaks at 20/h and delete the boat",
    "add 3 helicopters at 900/h",
    "add a jet ski tomorrow at 2",
    "add a jet ski for 2 hours",
    "add a kayak to Marcus's booking",
    "add 2 life vests to the jet ski",
    "set Kayak 9 to 30/h",
    "set pontoons to 200/h",
    "set kayaks to 30/h on weekends",
    "set kayaks except Kayak 1 to 30/h",
    "set kayaks to 10%",
    "set the tax to 8",
    "make it cheaper",
    "change the North Beach fee to 25",
    "I need 2 jet skis at 3",
    "is the parking lot free",
    "add a zone North Beach at 2 per mile",
    "draft a waiver that bans dogs",
    "delete all kayaks",
    "cancel Marcus's booking",
    "refund Priya 50",
    "book Spark 1 at 2pm",
    "yes",
    "what's the weather like?",
    "tell me a joke",
    "how do I record a payment?",
    "what colour is the booking widget",
    "'; DROP TABLE booking; --",
]

FOLLOW_UP_CASES = [
    (["add 3 kayaks"], "What do you charge per hour for the kayaks?"),
    (["add some kayaks at 20/h"], "How many kayaks should I add?"),
    (["add a few kayaks at 20/h"], "How many kayaks should I add?"),
    (["we bought 2 kayaks for 900"], "What do you charge per hour for the kayaks?"),
    (["add 2 kayaks and a boat at 100/h"], "What do you charge per hour for the kayaks?"),
    (["add kayaks", "four"], "What do you charge per hour for the kayaks?"),
    (["add 3 kayaks", "cheap"], "Sorry, I didn’t catch that. What do you charge per hour"),
    (["set the price to 30/h"], "Which craft is that for?"),
    (["put the jet ski in maintenance"], "Which craft is that for?"),
    (["change the kayak price"], "What should the hourly price be?"),
    (["raise jet ski prices"], "By how much?"),
    (["add a 2 hour preset for kayaks"], "What should the 2-hour preset cost?"),
    (["add a delivery zone"], "What should the zone be called?"),
    (["add zone North Beach"], "What is the delivery fee for North Beach?"),
]

# A dialogue, and the single sentence that means the same.
ANSWER_CASES = [
    (["add 3 kayaks", "25"], "add 3 kayaks at 25/h"),
    (["add 3 kayaks", "$25 an hour please"], "add 3 kayaks at 25/h"),
    (["add 3 kayaks", "hmm", "twenty five"], "add 3 kayaks at 25/h"),
    (["add kayaks", "four", "20/h"], "add 4 kayaks at 20/h"),
    (["add 2 kayaks and a boat", "20", "100"], "add 2 kayaks at 20/h and a boat at 100/h"),
    (["add 3 kayaks", "add a boat at 100/h"], "add a boat at 100/h"),
    (["add 3 kayaks", "who is late?"], "who is late?"),
    (["set the price to 30/h", "the kayaks"], "set kayaks to 30/h"),
    (["put the jet ski in maintenance", "spark 2"], "put Spark 2 in maintenance"),
    (["raise jet ski prices", "10%"], "raise jet skis by 10%"),
    (["add a 2 hour preset for kayaks", "45"], "set kayaks to 45 for 2 hours"),
    (["add a delivery zone", "north beach", "$20"], "add zone North Beach for 20"),
    (["add a delivery zone", "who is out"], "who is out"),
]
# fmt: on


@pytest.mark.parametrize(("text", "expected_groups"), NEW_FLEET_ITEM_CASES)
def test_parser_reads_new_fleet_items(text, expected_groups):
    assert interpret_texts(text) == ProposeFleetItems(groups=expected_groups)


@pytest.mark.parametrize(("text", "expected_updates"), FLEET_UPDATE_CASES)
def test_parser_reads_fleet_updates(text, expected_updates):
    assert interpret_texts(text) == ProposeFleetUpdates(updates=expected_updates)


@pytest.mark.parametrize(("text", "expected_zones"), ZONE_CASES)
def test_parser_reads_delivery_zones(text, expected_zones):
    assert interpret_texts(text) == ProposeDeliveryZones(zones=expected_zones)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Draft a rental agreement", ProposeAgreement()),
        ("can you write me a liability waiver for my jet skis?", ProposeAgreement()),
        ("I need a rental contract", ProposeAgreement()),
        ("Suggest presets", ProposeStandardPresets()),
        ("draft pricing for the kayaks", ProposeStandardPresets(**KAYAKS)),
    ],
)
def test_parser_reads_draft_requests(text, expected):
    assert interpret_texts(text) == expected


@pytest.mark.parametrize("text", DECLINED_TEXTS)
def test_parser_declines_without_calling_a_tool(text):
    assert isinstance(interpret_texts(text), str)


@pytest.mark.parametrize(
    "text", ["are kayaks 30/h?", "should I raise all prices by 10%?", "do we have 2 kayaks at 3?"]
)
def test_parser_never_proposes_for_a_question(text):
    interpretation = interpret_texts(text)
    assert not getattr(interpretation, "tool_name", "").startswith("propose")


def test_parser_names_the_words_it_did_not_understand():
    assert "“weekends”" in interpret_texts("set kayaks to 30/h on weekends")


@pytest.mark.parametrize(("texts", "expected_question"), FOLLOW_UP_CASES)
def test_parser_asks_for_missing_value(texts, expected_question):
    assert interpret_texts(*texts).question.startswith(expected_question)


@pytest.mark.parametrize(("texts", "equivalent_text"), ANSWER_CASES)
def test_parser_completes_command_from_answers(texts, equivalent_text):
    expected = interpret_texts(equivalent_text)
    assert isinstance(expected, ToolArguments)
    assert interpret_texts(*texts) == expected


@pytest.mark.parametrize(
    "texts", [["add 3 kayaks", "never mind", "25"], ["add 3 kayaks", "25", "30"]]
)
def test_parser_ignores_answer_after_command_ended(texts):
    assert isinstance(interpret_texts(*texts), str)


@pytest.mark.parametrize("text", ["add 3 kayaks at 20/h", "add 3 kayaks", "draft a waiver"])
def test_parser_refuses_changes_from_staff(text):
    assert interpret_texts(text, is_owner=False) == OWNER_ONLY_REPLY


SAMPLE_TEXTS = [text for text, _ in NEW_FLEET_ITEM_CASES + FLEET_UPDATE_CASES + ZONE_CASES] + [
    "what's free next friday from 2 to 4pm for 999999999 hours in 3 days June 31 ſix",
    "payments bookings last 999999999 weeks ago since the 45th 2027-13-45",
]
SAMPLE_WORDS = sorted({word for text in SAMPLE_TEXTS for word in text.split()})
SENTENCES = st.lists(st.sampled_from(SAMPLE_WORDS), max_size=10).map(" ".join) | st.text()


@settings(deadline=None, derandomize=True, max_examples=300)
@given(st.lists(SENTENCES, min_size=1, max_size=3))
def test_parser_interprets_any_text_without_raising(texts):
    assert isinstance(interpret_texts(*texts), str | FollowUp | ToolArguments)
