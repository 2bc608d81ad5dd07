import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { useFormatters } from "@/hooks/use-formatters";
import type { BookingDetail, PaymentCreate } from "@/lib/api/schema";
import { emailSchema } from "@/lib/form-schemas";
import type { Formatters } from "@/lib/formatters";
import { getAmountSign } from "@/lib/money";
import type { PaymentMethod } from "@/lib/payment-labels";

import { createPositiveAmountSchema } from "./payment-schemas";

function createPaymentSchema(parseAmount: Formatters["parseAmount"]) {
  return z
    .object({
      amount: createPositiveAmountSchema(parseAmount),
      method: z.custom<PaymentMethod>(),
      reference: z.string().trim(),
      sendsReceipt: z.boolean(),
      receiptEmail: z.string().trim(),
    })
    .refine(
      (values) => !values.sendsReceipt || emailSchema.safeParse(values.receiptEmail).success,
      {
        path: ["receiptEmail"],
        message: "Enter a valid email address.",
      },
    )
    .transform(({ sendsReceipt, receiptEmail, ...payment }): PaymentCreate => ({
      ...payment,
      receiptEmail: sendsReceipt ? receiptEmail : null,
    }));
}

export function usePaymentForm(booking: BookingDetail) {
  const { parseAmount } = useFormatters();
  return useForm({
    resolver: zodResolver(createPaymentSchema(parseAmount)),
    defaultValues: {
      amount: getAmountSign(booking.balance) > 0 ? booking.balance : "",
      method: "cash" as PaymentMethod,
      reference: "",
      sendsReceipt: false,
      receiptEmail: booking.customer.email ?? "",
    },
  });
}
