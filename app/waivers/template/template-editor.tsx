import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { Keyboard, useWindowDimensions } from "react-native";

import {
  Button,
  Chip,
  ChipRow,
  Column,
  FormScreen,
  IconButton,
  SegmentedControl,
  showToast,
  Text,
  TextField,
} from "@/components/ui";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useUpdateWaiverTemplateMutation } from "@/hooks/use-waiver-template";
import { getErrorMessage } from "@/lib/api/error-messages";
import { isApiError } from "@/lib/api/errors";
import type { WaiverTemplateResponse, WaiverTemplateVersion } from "@/lib/api/schema";
import { useServices } from "@/lib/services";
import { formatCount } from "@/lib/text";

import { TEMPLATE_ERROR_MESSAGES } from "./template-messages";
import { TemplatePreview } from "./template-preview";
import { VersionsSheet } from "./versions-sheet";

const VIEW_OPTIONS = [
  { value: "edit", label: "Edit" },
  { value: "preview", label: "Preview" },
] as const;

/** The height of the header, the switch, the hint and the action bar around the editor. */
const SURROUNDING_HEIGHT = 370;

interface TemplateEditorProps {
  title: string;
  template: WaiverTemplateResponse;
}

export function TemplateEditor({ title, template }: TemplateEditorProps) {
  const navigation = useNavigation();
  const { height: windowHeight } = useWindowDimensions();
  const { dialogs } = useServices();
  const updateMutation = useUpdateWaiverTemplateMutation();
  const [text, setText] = useState(template.text);
  const [baseVersion, setBaseVersion] = useState(template.version);
  const [view, setView] = useState<"edit" | "preview">("edit");
  const [isVersionsOpen, setIsVersionsOpen] = useState(false);
  const selection = useRef({ start: text.length, end: text.length });
  const isDirty = text !== template.text;
  const { allowLeaving } = useDiscardGuard(isDirty);
  const excessLength = text.length - template.maxLength;

  function insertPlaceholder(placeholder: string) {
    const { start, end } = selection.current;
    setText(text.slice(0, start) + placeholder + text.slice(end));
    selection.current = { start: start + placeholder.length, end: start + placeholder.length };
  }

  async function restoreVersion(version: WaiverTemplateVersion) {
    const confirmation = {
      title: "Replace your edits?",
      message: `The editor will show version ${version.version} instead.`,
      confirmLabel: "Replace",
      isDestructive: true,
    };
    if (isDirty && !(await dialogs.confirm(confirmation))) return;
    setText(version.text);
    setIsVersionsOpen(false);
  }

  function saveTemplate() {
    Keyboard.dismiss();
    updateMutation.mutate(
      { text, baseVersion },
      {
        onSuccess: ({ version }) => {
          showToast({ message: `Riders now sign version ${version}` });
          allowLeaving();
          navigation.goBack();
        },
        onError: (error) => {
          if (isApiError(error, "template_changed"))
            setBaseVersion(Number(error.details.currentVersion));
        },
      },
    );
  }

  const footer = (
    <Column flex gap="sm">
      {view === "edit" && (
        <ChipRow>
          {template.placeholders.map(({ text: placeholder, label }) => (
            <Chip
              key={placeholder}
              icon="plus"
              label={label}
              accessibilityLabel={`Insert ${label}`}
              onPress={() => insertPlaceholder(placeholder)}
            />
          ))}
        </ChipRow>
      )}
      <Button
        label="Save as new version"
        disabled={!isDirty || !text.trim() || excessLength > 0}
        isLoading={updateMutation.isPending}
        onPress={saveTemplate}
      />
    </Column>
  );
  const saveError =
    updateMutation.error && getErrorMessage(updateMutation.error, TEMPLATE_ERROR_MESSAGES);
  return (
    <FormScreen
      title={title}
      actions={
        <IconButton
          variant="header"
          icon="history"
          label="Versions"
          onPress={() => setIsVersionsOpen(true)}
        />
      }
      footer={footer}
      error={excessLength > 0 ? describeExcess(excessLength) : saveError}
    >
      <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      {view === "preview" ? (
        <TemplatePreview text={text} />
      ) : (
        <>
          <Text variant="caption" color="muted">
            Editing version {template.version}. Start a line with # for a heading or - for a bullet.
          </Text>
          <TextField
            label="Agreement"
            hideLabel
            multiline
            scrollEnabled={false}
            style={{ minHeight: windowHeight - SURROUNDING_HEIGHT }}
            value={text}
            onChangeText={setText}
            onSelectionChange={(event) => {
              selection.current = event.nativeEvent.selection;
            }}
          />
          <Text variant="caption" color="muted">
            Waiver law differs from place to place. Ask a lawyer or your insurer to check the text.
          </Text>
        </>
      )}
      <VersionsSheet
        isOpen={isVersionsOpen}
        onClose={() => setIsVersionsOpen(false)}
        onRestore={restoreVersion}
      />
    </FormScreen>
  );
}

function describeExcess(excessLength: number): string {
  return `This is ${formatCount(excessLength, "character")} too long. Shorten it to save.`;
}
