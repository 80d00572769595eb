import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from "@reduxjs/toolkit";
import type { Ports } from "@/domain/ports/Ports";
import type { rootReducer } from "@/store/root-reducer";

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Ports, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Ports, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, Ports>;
