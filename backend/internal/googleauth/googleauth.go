// Package googleauth verifies Google ID tokens.
package googleauth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"google.golang.org/api/idtoken"
	"google.golang.org/api/option"

	"zameel/internal/platform"
)

var issuers = []string{"accounts.google.com", "https://accounts.google.com"}

// Verifier adds the issuer, audience and email_verified checks that idtoken omits.
type Verifier struct {
	validator *idtoken.Validator
	clientIDs []string
}

// NewVerifier returns a Verifier that fetches Google's keys with client.
func NewVerifier(ctx context.Context, client *http.Client, clientIDs []string) (*Verifier, error) {
	validator, err := idtoken.NewValidator(ctx, option.WithHTTPClient(client))
	return &Verifier{validator: validator, clientIDs: clientIDs}, err
}

// Verify implements platform.GoogleVerifier.
func (verifier *Verifier) Verify(ctx context.Context, idToken string) (platform.GoogleIdentity, error) {
	// Validate takes one audience and skips the check for an empty one; the list is checked below.
	payload, err := verifier.validator.Validate(ctx, idToken, "")
	if err != nil {
		return platform.GoogleIdentity{}, err
	}
	email, _ := payload.Claims["email"].(string)
	isEmailVerified, _ := payload.Claims["email_verified"].(bool)
	hostedDomain, _ := payload.Claims["hd"].(string)
	switch {
	case !slices.Contains(issuers, payload.Issuer):
		return platform.GoogleIdentity{}, fmt.Errorf("iss %q is not Google", payload.Issuer)
	case !slices.Contains(verifier.clientIDs, payload.Audience):
		return platform.GoogleIdentity{}, fmt.Errorf("aud %q is not in GOOGLE_CLIENT_IDS", payload.Audience)
	case payload.Subject == "" || email == "" || !isEmailVerified:
		return platform.GoogleIdentity{}, errors.New("the token lacks sub or a verified email")
	}
	return platform.GoogleIdentity{
		Subject:         payload.Subject,
		Email:           email,
		IsAuthoritative: hostedDomain != "" || strings.HasSuffix(strings.ToLower(email), "@gmail.com"),
	}, nil
}
