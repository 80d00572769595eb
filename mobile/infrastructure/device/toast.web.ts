import { SECOND_MS } from "@sillwatch/contract";
import type { Toast } from "@/domain/ports/Toast";

const ELEMENT_ID = "toast";
const DURATION_MS = 4 * SECOND_MS;

const STYLE: Partial<CSSStyleDeclaration> = {
  position: "fixed",
  inset: "auto 18px 96px",
  zIndex: "10000",
  width: "fit-content",
  margin: "0 auto",
  padding: "12px 18px",
  border: "1px solid GrayText",
  borderRadius: "15px",
  background: "CanvasText",
  color: "Canvas",
  font: "500 15px/1.35 system-ui, sans-serif",
  pointerEvents: "none",
};

export const toast: Toast = {
  show(message): void {
    document.getElementById(ELEMENT_ID)?.remove();
    const element = document.createElement("div");
    element.id = ELEMENT_ID;
    element.role = "alert";
    element.textContent = message;
    Object.assign(element.style, STYLE);
    document.body.append(element);
    setTimeout(() => element.remove(), DURATION_MS);
  },
};
