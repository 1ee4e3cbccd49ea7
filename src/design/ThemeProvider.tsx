import './global.css'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { colorScheme, vars } from 'nativewind'
import { createContext, useContext, useEffect, type ReactNode } from 'react'
import { useColorScheme, View } from 'react-native'
import { THEMES, type ColorScheme, type Theme } from './themes'

const CSS_VARIABLES = { light: vars(THEMES.light.colors), dark: vars(THEMES.dark.colors) }

const ThemeContext = createContext<Theme>(THEMES.light)

interface ThemeProviderProps {
  appearance: ColorScheme | 'system'
  children: ReactNode
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const scheme = appearance === 'system' ? systemScheme : appearance

  // The keyboard, switches and pickers follow the native color scheme.
  useEffect(() => {
    colorScheme.set(appearance)
  }, [appearance])

  // The native root view is visible while the device rotates.
  useEffect(() => {
    void setBackgroundColorAsync(THEMES[scheme].colors.background)
  }, [scheme])

  return (
    <ThemeContext value={THEMES[scheme]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 bg-background" style={CSS_VARIABLES[scheme]}>
        {children}
      </View>
    </ThemeContext>
  )
}

export function useTheme(): Theme {
  return useContext(ThemeContext)
}
