import { useCallback } from "react";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { requestPushPermission } from "@/store/listeners/push";
import { type PushStatus, selectPushStatus } from "@/store/slices/push-slice";

export function usePushStatus(): { status: PushStatus; requestPermission(): Promise<void> } {
  const dispatch = useAppDispatch();
  const requestPermission = useCallback(() => dispatch(requestPushPermission()), [dispatch]);
  return { status: useAppSelector(selectPushStatus), requestPermission };
}
