import {
  Avatar,
  Button,
  Card,
  Column,
  HeaderCard,
  Row,
  showToast,
  StatRow,
  Text,
} from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import type { CustomerDetail } from "@/lib/api/schema";
import { getAmountSign, negateAmount } from "@/lib/money";
import { useServices } from "@/lib/services";

export function CustomerOverview({ customer }: { customer: CustomerDetail }) {
  const { links } = useServices();
  const { formatMoney, formatPhone } = useFormatters();
  const { name, phone, email, rentalCount, paidAmount, balance } = customer;
  const balanceSign = getAmountSign(balance);

  const openLink = (url: string) =>
    links
      .openExternally(url)
      .catch(() => showToast({ tone: "error", message: "This device has no app for that." }));

  return (
    <>
      <HeaderCard>
        <Row gap="md">
          <Avatar name={name} size={56} />
          <Column flex>
            <Text role="heading" variant="title">
              {name}
            </Text>
            <Text selectable variant="caption" color="muted">
              {formatPhone(phone)}
            </Text>
            {email ? (
              <Text selectable variant="caption" color="muted" numberOfLines={1}>
                {email}
              </Text>
            ) : null}
          </Column>
        </Row>
        <Row>
          <Button
            flex
            size="small"
            variant="tonal"
            icon="phone-outline"
            label="Call"
            onPress={() => openLink(`tel:${phone}`)}
          />
          <Button
            flex
            size="small"
            variant="tonal"
            icon="message-outline"
            label="Text"
            onPress={() => openLink(`sms:${phone}`)}
          />
          {email ? (
            <Button
              flex
              size="small"
              variant="tonal"
              icon="email-outline"
              label="Email"
              onPress={() => openLink(`mailto:${encodeURIComponent(email).replace("%40", "@")}`)}
            />
          ) : null}
        </Row>
      </HeaderCard>
      <Card>
        <StatRow
          stats={[
            { label: rentalCount === 1 ? "Rental" : "Rentals", value: rentalCount },
            { label: "Paid", value: formatMoney(paidAmount, { trimZeros: true }) },
            balanceSign < 0
              ? {
                  label: "Credit",
                  value: formatMoney(negateAmount(balance), { trimZeros: true }),
                  color: "success",
                }
              : {
                  label: "Balance",
                  value: formatMoney(balance, { trimZeros: true }),
                  color: balanceSign > 0 ? "warning" : "foreground",
                },
          ]}
        />
      </Card>
    </>
  );
}
