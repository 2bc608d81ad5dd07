import { setStringAsync } from "expo-clipboard";

import { Button, Row, showToast } from "@/components/ui";
import { useBusiness } from "@/hooks/use-session";
import { useMarkWaiverLinkSharedMutation } from "@/hooks/use-waivers";
import { useServices } from "@/lib/services";

interface LinkShareButtonsProps {
  bookingId: string;
  url: string | undefined;
}

/** Both buttons are disabled until `url` has loaded. */
export function LinkShareButtons({ bookingId, url = "" }: LinkShareButtonsProps) {
  const { mutate: markLinkShared } = useMarkWaiverLinkSharedMutation(bookingId);
  const { sharing } = useServices();
  const business = useBusiness();
  const buttonProps = { flex: true, size: "small", variant: "tonal", disabled: !url } as const;

  async function shareLink() {
    await sharing.shareText(`Sign your waiver for ${business.name}: ${url}`);
    markLinkShared();
  }

  async function copyLink() {
    await setStringAsync(url);
    markLinkShared();
    showToast({ message: "Link copied" });
  }

  return (
    <Row>
      <Button
        {...buttonProps}
        icon="share-variant-outline"
        label="Share link"
        onPress={shareLink}
      />
      <Button {...buttonProps} icon="content-copy" label="Copy link" onPress={copyLink} />
    </Row>
  );
}
