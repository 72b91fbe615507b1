package textnorm_test

import (
	"strings"
	"testing"
	"unicode"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"zameel/internal/textnorm"
)

var nameGenerator = rapid.StringMatching(`[a-zA-Zéñüءاأإآبتةجحدرسشعفقكلمنهوىي0-9 '.-]{0,30}`)

func TestFoldRemovesDifferencesOfWriting(t *testing.T) {
	for input, expected := range map[string]string{
		"  Hélène  Aubry-Némeh ": "helene aubry nemeh",
		"Ra’ed Masʿoud Sa´d":     "raed masoud sad",
		"Łukasz Øster Işık":      "lukasz oster isik",
		"إِيمَان أحمد":           "ايمان احمد",
		"هبة مصطفى":              "هبه مصطفي",
		"محـــمد":                "محمد",
		"ﻣﺤﻤﺪ":                   "محمد",
		"علی\u200cرضا":           "عليرضا",
		"ＣＳ ١٠۱":                 "cs 101",
		"?!":                     "",
	} {
		assert.Equal(t, expected, textnorm.Fold(input), "input %q", input)
	}
}

func TestFoldCodeIgnoresSpacingCaseAndDigitScript(t *testing.T) {
	for _, code := range []string{"PHYS 102", "phys102", "Phys-١٠٢", " P H Y S 10 2"} {
		assert.Equal(t, "phys102", textnorm.FoldCode(code), "code %q", code)
	}
}

func TestToASCIIDigitsChangesOnlyDigits(t *testing.T) {
	assert.Equal(t, "Room 408-215 قاعة", textnorm.ToASCIIDigits("Room ٤٠٨-۲۱۵ قاعة"))
}

func TestFoldIsIdempotent(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		folded := textnorm.Fold(rapid.String().Draw(t, "text"))
		require.Equal(t, folded, textnorm.Fold(folded))
	})
}

func TestFoldIgnoresCase(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		name := nameGenerator.Draw(t, "name")
		require.Equal(t, textnorm.Fold(name), textnorm.Fold(strings.ToUpper(name)))
	})
}

func TestFoldIgnoresAnInsertedMark(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		start, end := nameGenerator.Draw(t, "start"), nameGenerator.Draw(t, "end")
		mark := rapid.SampledFrom([]string{"\u064e", "\u0651", "\u0301", "\u0640", "\u200f", "’"}).Draw(t, "mark")
		require.Equal(t, textnorm.Fold(start+end), textnorm.Fold(start+mark+end))
	})
}

func TestSplitWordsAttachesTheArticle(t *testing.T) {
	for folded, expected := range map[string]textnorm.Word{
		"al harbi":  {Text: "alharbi", Stem: "harbi"},
		"alharbi":   {Text: "alharbi", Stem: "harbi"},
		"ash shami": {Text: "ashshami", Stem: "shami"},
		"ettayeb":   {Text: "ettayeb", Stem: "tayeb"},
		"الحربي":    {Text: "الحربي", Stem: "حربي"},
		"alaa":      {Text: "alaa", Stem: "alaa"},
		"assem":     {Text: "assem", Stem: "assem"},
	} {
		assert.Equal(t, []textnorm.Word{expected}, textnorm.SplitWords(folded), "input %q", folded)
	}
}

func TestSplitWordsSeparatesLettersFromDigits(t *testing.T) {
	assert.Equal(t, textnorm.SplitWords("phys 102 l"), textnorm.SplitWords("phys102l"))
}

// FuzzNormalization runs every step that a search applies to the text of a user.
func FuzzNormalization(f *testing.F) {
	for _, text := range []string{"Abd al-Raḥmān", "أ.د. عبدالله", "ﷺ", "PHYS١٠٢", "a\x00\xff'|&", "ǅ½℡", strings.Repeat("x", 99)} {
		f.Add(text, "Mohammed")
	}
	f.Fuzz(func(t *testing.T, text, otherText string) {
		folded := textnorm.Fold(text)
		require.Equal(t, folded, textnorm.Fold(folded))
		require.False(t, strings.ContainsFunc(folded, func(character rune) bool {
			return character != ' ' && !unicode.IsLetter(character) && !unicode.IsDigit(character)
		}))

		other := textnorm.NewSpelling(textnorm.FoldCode(otherText))
		var letters string
		for _, word := range textnorm.SplitWords(folded) {
			letters += word.Text
			require.NotEmpty(t, word.Stem)
			spelling := textnorm.NewSpelling(word.Text)
			require.LessOrEqual(t, len(spelling.ListConsonantKeys())+len(spelling.ListTypoKeys()), 2*textnorm.MaxWordLength)
			require.InDelta(t, 0.5, spelling.GetSimilarity(other), 0.5)
		}
		require.Equal(t, textnorm.FoldCode(text), letters)
	})
}
