import { setStringAsync } from "expo-clipboard";

import { Button, Row, showToast } from "@/components/ui";
import { useBusiness } from "@/hooks/use-session";
import { useServices } from "@/lib/services";

/** Both buttons are disabled until `url` has loaded. */
export function LinkShareButtons({ url = "" }: { url: string | undefined }) {
  const { sharing } = useServices();
  const business = useBusiness();
  const buttonProps = { flex: true, size: "small", variant: "tonal", disabled: !url } as const;

  async function copyLink() {
    await setStringAsync(url);
    showToast({ message: "Link copied" });
  }

  return (
    <Row>
      <Button
        {...buttonProps}
        icon="share-variant-outline"
        label="Share link"
        onPress={() => sharing.shareText(`Sign your waiver for ${business.name}: ${url}`)}
      />
      <Button {...buttonProps} icon="content-copy" label="Copy link" onPress={copyLink} />
    </Row>
  );
}
