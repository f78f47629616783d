package httpapi

import (
	"context"
	"net/http"
	"net/netip"
	"strings"

	"github.com/go-chi/chi/v5/middleware"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/sliceutil"
)

// ipv6SubscriberBits is the prefix length that one IPv6 subscriber controls at least.
const ipv6SubscriberBits = 64

type actorKey struct{}

func setSecurityHeaders(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("X-Content-Type-Options", "nosniff")
		w.Header().Set("Referrer-Policy", "no-referrer")
		w.Header().Set("Cache-Control", "no-store")
		next.ServeHTTP(w, r)
	})
}

// resolveClientAddress reads X-Forwarded-For only when the peer is one of trustedProxies.
func resolveClientAddress(trustedProxies []netip.Prefix) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	return middleware.ClientIPFromXFF(sliceutil.Map(trustedProxies, netip.Prefix.String)...)
}

// getClientAddress returns the subject of per-address rate limits. Requests whose address is
// unknown share one subject.
func getClientAddress(ctx context.Context) string {
	address := middleware.GetClientIPAddr(ctx)
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return address.String()
}

// authenticateOperation requires a token for every operation that the contract does not mark as anonymous.
func (h *handler) authenticateOperation(contract *Contract) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		authenticated := h.authenticate(next)
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if contract.IsAnonymous(r) {
				next.ServeHTTP(w, r)
			} else {
				authenticated.ServeHTTP(w, r)
			}
		})
	}
}

func (h *handler) authenticate(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		actor, err := h.Accounts.Authenticate(r.Context(), GetBearerToken(r))
		if err != nil {
			WriteError(w, r, err)
			return
		}
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), actorKey{}, actor)))
	})
}

// GetBearerToken returns the token of the Authorization header, or "" if it has none.
func GetBearerToken(r *http.Request) string {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// getActor panics in an anonymous operation, so that a mistake cannot run with an empty tenant id.
func getActor(ctx context.Context) access.Actor {
	return ctx.Value(actorKey{}).(access.Actor)
}
