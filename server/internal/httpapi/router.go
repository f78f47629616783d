package httpapi

import (
	"fmt"
	"net/http"

	"github.com/go-chi/chi/v5"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/portal"
)

// NewRouter returns the handler of the API and, if PORTAL_DIRECTORY is set, of the portal.
func NewRouter(services Services) (http.Handler, error) {
	h := &handler{Services: services}
	contract, err := LoadContract()
	if err != nil {
		return nil, err
	}

	router := chi.NewRouter()
	router.Use(extendDeadlines(transferIdleTimeout), h.observeRequest, setSecurityHeaders, resolveClientAddress(services.Config.TrustedProxies))
	router.NotFound(func(w http.ResponseWriter, r *http.Request) {
		WriteError(w, r, apperror.New(apperror.CodeNotFound, "path does not exist"))
	})
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) {
		WriteError(w, r, apperror.New(apperror.CodeMethodNotAllowed, "path does not accept method %s", r.Method))
	})

	// The validator buffers the body, so the size limit and authentication come before it.
	mountOperations(router.With(contract.LimitBody, h.authenticateOperation(contract), contract.ValidateRequest), h)
	router.With(h.authenticate).Put("/blobs/{id}", h.uploadBlob)
	router.With(h.authenticate).Get("/blobs/{id}", h.downloadBlob)
	router.Get("/notifications", h.openNotificationSocket)

	if err := h.mountPortal(router); err != nil {
		return nil, fmt.Errorf("serve the portal: %w", err)
	}
	return router, nil
}

// mountOperations replaces the generated error handlers, which would send raw errors to the client.
func mountOperations(router chi.Router, operations api.StrictServerInterface) {
	strictHandler := api.NewStrictHandlerWithOptions(operations, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeDecodingError,
		ResponseErrorHandlerFunc: WriteError,
	})
	api.HandlerWithOptions(strictHandler, api.ChiServerOptions{BaseRouter: router, ErrorHandlerFunc: writeDecodingError})
}

func (h *handler) mountPortal(router chi.Router) error {
	if h.Config.PortalDirectory == "" {
		return nil
	}
	portalHandler, err := portal.NewHandler(h.Config.PortalDirectory, h.Config.PublicURL, h.Config.PortalSentryDSN)
	if err != nil {
		return err
	}
	redirect := http.RedirectHandler(portal.BasePath, http.StatusFound)
	for _, method := range []string{http.MethodGet, http.MethodHead} {
		router.Method(method, "/", redirect)
		router.Method(method, "/portal", redirect)
		router.Method(method, portal.BasePath+"*", portalHandler)
	}
	return nil
}
