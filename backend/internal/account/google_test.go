package account_test

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/base64"
	"fmt"
	"maps"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/googleauth"
	"zameel/internal/platform"
	"zameel/test/testserver"
)

const gmailAddress = "lina@gmail.com"

// googleIssuer signs ID tokens, and answers every request for Google's keys in process.
type googleIssuer struct {
	t      *testing.T
	key    *rsa.PrivateKey
	server *testserver.Server
}

func (issuer googleIssuer) RoundTrip(*http.Request) (*http.Response, error) {
	recorder := httptest.NewRecorder()
	modulus := base64.RawURLEncoding.EncodeToString(issuer.key.N.Bytes())
	_, err := fmt.Fprintf(recorder, `{"keys": [{"kid": "key-1", "n": %q, "e": "AQAB"}]}`, modulus)
	return recorder.Result(), err
}

func generateKey(t *testing.T) *rsa.PrivateKey {
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	return key
}

func startWithGoogle(t *testing.T) googleIssuer {
	issuer := googleIssuer{t: t, key: generateKey(t)}
	verifier, err := googleauth.NewVerifier(t.Context(), &http.Client{Transport: issuer}, []string{"web-client", "ios-client"})
	require.NoError(t, err)
	issuer.server = testserver.New(t, func(_ map[string]string, adapters *platform.Adapters) { adapters.Google = verifier })
	return issuer
}

// signIn posts a token whose valid claims are overridden by changes.
func (issuer googleIssuer) signIn(changes jwt.MapClaims) testserver.Response {
	claims := jwt.MapClaims{
		"iss": "https://accounts.google.com", "aud": "web-client", "sub": "subject-1",
		"email": gmailAddress, "email_verified": true, "exp": time.Now().Add(time.Hour).Unix(),
	}
	maps.Copy(claims, changes)
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = "key-1"
	idToken, err := token.SignedString(issuer.key)
	require.NoError(issuer.t, err)
	return issuer.server.NewGuest().Post("/auth/google", testserver.JSON{"idToken": idToken})
}

func getSignedInUser(response testserver.Response) api.User {
	return testserver.Decode[api.SignIn](response).User
}

func TestGoogleTokenStartsASession(t *testing.T) {
	google := startWithGoogle(t)

	signIn := testserver.Decode[api.SignIn](google.signIn(nil))

	assert.Equal(t, gmailAddress, getProfile(google.server.NewGuest().WithToken(signIn.Token)).Email)
}

func TestEitherGoogleIssuerAndAnyConfiguredClientAreAccepted(t *testing.T) {
	startWithGoogle(t).signIn(jwt.MapClaims{"iss": "accounts.google.com", "aud": "ios-client"}).RequireSuccess()
}

func TestGoogleTokenWithAnInvalidClaimIsRejected(t *testing.T) {
	google := startWithGoogle(t)

	for _, changes := range []jwt.MapClaims{
		{"iss": "https://accounts.example.org"},
		{"aud": "another-app"},
		{"aud": ""},
		{"email_verified": false},
		{"email_verified": nil},
		{"email": nil},
		{"sub": ""},
		{"exp": time.Now().Add(-time.Minute).Unix()},
	} {
		t.Log(changes)
		google.signIn(changes).RequireError(http.StatusBadRequest, "invalid_google_token")
	}
}

func TestGoogleTokenSignedWithAnotherKeyIsRejected(t *testing.T) {
	google := startWithGoogle(t)
	google.key = generateKey(t)

	google.signIn(nil).RequireError(http.StatusBadRequest, "invalid_google_token")
}

func TestAddressThatGoogleHostsLinksToTheExistingAccount(t *testing.T) {
	for address, changes := range map[string]jwt.MapClaims{
		gmailAddress: {"email": "Lina@Gmail.com"},
		email:        {"email": email, "hd": "example.edu"},
	} {
		google := startWithGoogle(t)
		existing := google.server.SignIn(address).User

		assert.Equal(t, existing.ID, getSignedInUser(google.signIn(changes)).ID, address)
	}
}

func TestAddressThatGoogleDoesNotHostNeedsACode(t *testing.T) {
	google := startWithGoogle(t)
	google.server.SignIn(email)

	google.signIn(jwt.MapClaims{"email": email}).RequireError(http.StatusBadRequest, "code_required")
}

func TestGoogleAccountKeepsItsUserAfterAnAddressChange(t *testing.T) {
	google := startWithGoogle(t)
	first := getSignedInUser(google.signIn(nil))

	second := getSignedInUser(google.signIn(jwt.MapClaims{"email": "lina.haddad@gmail.com"}))

	assert.Equal(t, first.ID, second.ID)
}

func TestGoogleSignInIsUnavailableWithoutClientIDs(t *testing.T) {
	guest := testserver.New(t, func(_ map[string]string, adapters *platform.Adapters) { adapters.Google = nil }).NewGuest()

	guest.Post("/auth/google", testserver.JSON{"idToken": "token"}).RequireError(http.StatusNotFound, "google_unavailable")

	assert.False(t, testserver.Decode[api.ServerConfig](guest.Get("/config")).HasGoogleSignIn)
}
