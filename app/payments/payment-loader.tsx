import type { ReactNode } from "react";

import { FormLoader } from "@/components/form-loader";
import { useBookingQuery } from "@/hooks/use-bookings";
import type { BookingDetail, PaymentResponse } from "@/lib/api/schema";

export interface BookingPayment {
  booking: BookingDetail;
  payment: PaymentResponse;
}

interface PaymentLoaderProps {
  title: string;
  bookingId: string;
  paymentId: string;
  children: (bookingPayment: BookingPayment) => ReactNode;
}

export function PaymentLoader({ title, bookingId, paymentId, children }: PaymentLoaderProps) {
  const bookingQuery = useBookingQuery(bookingId);

  function selectPayment(booking: BookingDetail): BookingPayment | undefined {
    const payment = booking.payments.find(({ id }) => id === paymentId);
    return payment && { booking, payment };
  }

  return (
    <FormLoader title={title} query={bookingQuery} select={selectPayment}>
      {children}
    </FormLoader>
  );
}
