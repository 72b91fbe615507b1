package textnorm_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"zameel/internal/textnorm"
)

var wordGenerator = rapid.OneOf(rapid.StringMatching(`[a-z]{4,12}`), rapid.StringMatching(`[ابتثجحخدذرزسشصضطظعغفقكلمنهوي]{4,9}`))

var spellingsOfOneName = [][]string{
	{"محمد", "mohammed", "muhamad"},
	{"عثمان", "othman", "osman", "uthman"},
	{"جمال", "jamal", "gamal", "djamel"},
	{"شريف", "sherif", "cherif", "shareef"},
	{"فتحي", "fathi", "fathy"},
	{"فاطمه", "fatima", "fatmah"},
	{"رضوان", "radwan", "ridhwan", "redouane"},
	{"عبدالرحمن", "abdulrahman", "abderrahmane"},
	{"عبدالله", "abdullah", "abdalla"},
	{"نورالدين", "nuraldin", "noureddine"},
}

func getSimilarity(left, right string) float64 {
	return textnorm.NewSpelling(left).GetSimilarity(textnorm.NewSpelling(right))
}

func hasCommonKey(leftKeys, rightKeys []string) bool {
	return slices.ContainsFunc(leftKeys, func(key string) bool { return slices.Contains(rightKeys, key) })
}

func TestRomanizationsShareAConsonantKeyWithTheArabicName(t *testing.T) {
	for _, spellings := range spellingsOfOneName {
		arabicKeys := textnorm.NewSpelling(spellings[0]).ListConsonantKeys()
		for _, latin := range spellings[1:] {
			assert.True(t, hasCommonKey(arabicKeys, textnorm.NewSpelling(latin).ListConsonantKeys()), "%s and %s", spellings[0], latin)
		}
	}
}

func TestRomanizationsAreSimilarToTheArabicName(t *testing.T) {
	for _, spellings := range spellingsOfOneName {
		for _, latin := range spellings[1:] {
			assert.Greater(t, getSimilarity(spellings[0], latin), 0.75, "%s and %s", spellings[0], latin)
		}
	}
}

func TestLongVowelsSeparateNamesWithTheSameConsonants(t *testing.T) {
	assert.Greater(t, getSimilarity("محمد", "mohamed"), getSimilarity("محمد", "mahmoud"))
	assert.Greater(t, getSimilarity("محمود", "mahmoud"), getSimilarity("محمود", "mohamed"))
}

func TestNumbersAreNeverSimilar(t *testing.T) {
	assert.Zero(t, getSimilarity("1021", "1012"))
}

func TestSimilarityIsSymmetric(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		left, right := wordGenerator.Draw(t, "left"), wordGenerator.Draw(t, "right")
		require.InDelta(t, getSimilarity(left, right), getSimilarity(right, left), 1e-9)
	})
}

func drawWordAndTypo(t *rapid.T) (word, typo string) {
	letters := []rune(wordGenerator.Draw(t, "word"))
	index := rapid.IntRange(0, len(letters)-2).Draw(t, "index")
	first, second := letters[index], letters[index+1]
	replacement := rapid.SampledFrom([][]rune{{second}, {first, 'x', second}, {'x', second}, {second, first}}).Draw(t, "replacement")
	return string(letters), string(slices.Concat(letters[:index], replacement, letters[index+2:]))
}

func TestAWordSharesATypoKeyWithItsTypo(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		word, typo := drawWordAndTypo(t)
		require.True(t, hasCommonKey(textnorm.NewSpelling(word).ListTypoKeys(), textnorm.NewSpelling(typo).ListTypoKeys()))
	})
}

func TestAWordIsSimilarToItsTypo(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		require.Greater(t, getSimilarity(drawWordAndTypo(t)), 0.8)
	})
}
