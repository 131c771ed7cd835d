import type { ReactNode } from "react";

import { ProjectList } from "./ProjectList";

import { ActionButton } from "@/components/ui/ActionButton";
import { Sheet } from "@/components/ui/Sheet";
import type { Project } from "@/lib/records";

interface Props {
  title: string;
  onPick: (project: Project) => void;
  /** The button for an answer that is not in the list. */
  other?: { label: string; testID: string; onPress: () => void };
  onClose: () => void;
}

export function ProjectPicker({ title, onPick, other, onClose }: Props): ReactNode {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={other && <ActionButton icon="plus" {...other} />}
      holdsList
    >
      <ProjectList onPress={onPick} />
    </Sheet>
  );
}
