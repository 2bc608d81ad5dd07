import type { SigningApi } from "../../lib/waivers/signing-flow";
import { apiClient, ApiError, createIdempotencyKey, unwrapResponse } from "../shared/api";

export function createLinkApi(token: string): SigningApi {
  const params = { path: { token } };
  return {
    readForm: () => unwrapResponse(apiClient.GET("/public/waivers/{token}", { params })),
    prepareAgreement: (body) =>
      unwrapResponse(apiClient.POST("/public/waivers/{token}/agreement", { params, body })),
    async uploadPhoto(file) {
      const formData = new FormData();
      formData.append("file", file);
      const options = { params, body: { file: "" }, bodySerializer: () => formData };
      return (await unwrapResponse(apiClient.POST("/public/waivers/{token}/media", options))).key;
    },
    createWaiver(body, idempotencyKey) {
      const headers = { "Idempotency-Key": idempotencyKey };
      return unwrapResponse(apiClient.POST("/public/waivers/{token}", { params, body, headers }));
    },
    createIdempotencyKey,
    getErrorBody: (error) => (error instanceof ApiError ? error.body : {}),
  };
}
