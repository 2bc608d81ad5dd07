"""The agreement of a business that has not written its own."""

DEFAULT_TEMPLATE_TEXT = """\
# Rental agreement and release of liability

This agreement is between {{business_name}} and {{rider_name}}, for the rental of {{craft}} \
on {{rental_date}} (booking {{booking_number}}). Please read it with care: it affects your \
legal rights.

# Risks

I understand that watersports carry risks that cannot be removed, including collision, \
capsizing, falls, drowning, weather, currents, wildlife, equipment failure and the acts of \
other people. They can cause damage, serious injury or death. I take part voluntarily and \
accept these risks.

# Safety rules

- I will wear a fastened life vest at all times on the water.
- I will follow the safety briefing, staff instructions and local boating laws.
- I will not ride under the influence of alcohol or drugs.
- I can swim, and have no condition that makes this activity unsafe for me.
- I will operate a craft only if I meet the legal age and licensing rules for it, and will not \
let anyone aboard who has not signed this agreement.

# Return, damage and charges

I will return the craft and its equipment by the agreed time, in the condition I received \
them, and report any accident or damage at once. I am responsible for loss or damage while \
they are in my care, and for charges for late return, missing fuel and lost equipment. If I \
save a card, I authorize {{business_name}} to charge it for these amounts.

# Release

To the extent the law allows, I release {{business_name}}, its owners and its staff from claims \
for injury, death, loss or damage arising from this rental, including claims of ordinary \
negligence, and I will cover claims by others that result from my conduct. Nothing here limits \
a liability that cannot be limited by law. I consent to emergency medical care, at my own cost.

# Riders under 18

If I sign for a rider under 18, I confirm that I am their parent or legal guardian, that I \
accept these terms for both of us, and that they will be supervised by an adult.

# Electronic signature

My electronic signature has the same effect as one on paper. I agree that {{business_name}} \
keeps this agreement and the photo of my ID as a record of the rental. If any part of this \
agreement cannot be enforced, the rest still applies."""
